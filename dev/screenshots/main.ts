// Usage: npm run capture:screenshots -- [--skip-build] [--variant NAME]... [SCENE_NAME_PREFIX]...
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { getLaunchOptions } from '../preview/browser';
import { buildPreview, servePreview } from '../preview/previewBuild';
import { captureBackOffice } from './backOffice/captureBackOffice';
import { captureScene, SCREENSHOT_DIRECTORY } from './captureScene';
import type { Scene } from './scene';
import { VARIANTS } from './variants';

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: { 'skip-build': { type: 'boolean' }, variant: { type: 'string', multiple: true } },
});

function isVariantSelected(name: string): boolean {
  return options.variant?.includes(name) ?? true;
}

function isSceneSelected(name: string): boolean {
  return namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix));
}

async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const fileNames = await readdir(directory);
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(path.join(directory, fileName))),
  );
  return modules.flatMap((module) => module.scenes);
}

async function captureApp(browser: Browser): Promise<void> {
  const scenes = (await loadScenes()).filter((scene) => isSceneSelected(scene.name));
  if (scenes.length === 0) return;
  const variants = VARIANTS.filter((variant) => isVariantSelected(variant.name));
  if (!options['skip-build']) await buildPreview();
  const preview = await servePreview();

  for (const scene of scenes) {
    await captureScene(browser, preview.url, scene, variants).catch((error: Error) => {
      console.error(`Scene ${scene.name} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }

  await preview.stop();
}

async function captureScreenshots(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  await captureApp(browser);
  await captureBackOffice(browser, { isSceneSelected, isVariantSelected });
  await browser.close();
  console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
}

void captureScreenshots();
