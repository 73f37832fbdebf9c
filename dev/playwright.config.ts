import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { OUTPUT_DIRECTORY } from './paths';
import { CONTEXT_OPTIONS, getLaunchOptions } from './preview/browser';

export default defineConfig({
  testDir: 'browser-tests',
  globalSetup: './browser-tests/globalSetup.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'browser-tests'),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  use: { ...CONTEXT_OPTIONS, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
});
