import path from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { startOffersSource } from '../../offersSource';
import { CONTEXT_OPTIONS } from '../../preview/browser';
import { signInToBackOffice } from '../../server/backOffice';
import { createDemoSpecialist } from '../../server/demoDatabase';
import type { ServerSettings } from '../../server/serverBinary';
import { startTemporaryServer, type TemporaryServer } from '../../server/temporaryServer';
import { SCREENSHOT_DIRECTORY } from '../captureScene';
import { loadDemoData } from './demoData';
import type { BackOfficeScene } from './scene';
import { demoScenes, emptyScenes, signedOutScenes } from './scenes';

const NAME_PREFIX = 'back-office-';
const VARIANTS = [
  { name: 'desktop-light', width: 1366, height: 768, colorScheme: 'light' },
  { name: 'desktop-dark', width: 1366, height: 768, colorScheme: 'dark' },
  { name: 'small-light', width: 360, height: 640, colorScheme: 'light' },
] as const;

export interface Selection {
  isSceneSelected: (name: string) => boolean;
  isVariantSelected: (name: string) => boolean;
}

/** Captures the selected back-office scenes on the real server, which must be built. */
export async function captureBackOffice(browser: Browser, selection: Selection): Promise<void> {
  const selectScenes = (scenes: BackOfficeScene[]): BackOfficeScene[] =>
    scenes.filter(({ name }) => selection.isSceneSelected(NAME_PREFIX + name));

  async function captureScenes(page: Page, scenes: BackOfficeScene[]): Promise<void> {
    for (const scene of selectScenes(scenes)) await captureScene(page, scene, selection);
  }

  if (selectScenes([...signedOutScenes, ...emptyScenes]).length > 0) {
    await runWithServer(browser, {}, async (page, server) => {
      await captureScenes(page, signedOutScenes);
      await signInToBackOffice(page, server.url);
      await captureScenes(page, emptyScenes);
    });
  }
  if (selectScenes(demoScenes).length > 0) {
    const offersSource = await startOffersSource({ port: 0 });
    await runWithServer(browser, { OFFERS_SOURCE_URL: offersSource.url }, async (page, server) => {
      await signInToBackOffice(page, server.url);
      await loadDemoData(page, server);
      await captureScenes(page, demoScenes);
    }).finally(offersSource.stop);
  }
}

async function runWithServer(
  browser: Browser,
  settings: ServerSettings,
  action: (page: Page, server: TemporaryServer) => Promise<void>,
): Promise<void> {
  const server = await startTemporaryServer({ settings });
  const page = await browser.newPage({ ...CONTEXT_OPTIONS, baseURL: `${server.url}/back-office/` });
  try {
    await createDemoSpecialist(server.settings);
    await action(page, server);
  } finally {
    await page.close();
    await server.stop();
  }
}

async function captureScene(
  page: Page,
  scene: BackOfficeScene,
  selection: Selection,
): Promise<void> {
  await page.goto(scene.path);
  await scene.interact?.(page);
  for (const { name, width, height, colorScheme } of VARIANTS) {
    if (!selection.isVariantSelected(name)) continue;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    // Unlike `fullPage`, a viewport as tall as the page keeps sticky elements at its edges.
    const pageHeight = await page.evaluate(() => document.documentElement.scrollHeight);
    await page.setViewportSize({ width, height: pageHeight });
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, name, `${NAME_PREFIX}${scene.name}.png`),
    });
  }
}
