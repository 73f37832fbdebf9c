import path from 'node:path';
import type { Browser, Locator, Page } from '@playwright/test';
import { startFakeServer } from '../fakeServer';
import { createDemoData } from '../fakeServer/demoData';
import { OUTPUT_DIRECTORY } from '../paths';
import { CONTEXT_OPTIONS, openPreview } from '../preview/browser';
import type { Scene } from './scene';
import { emulatePhone, scaleText, type Variant } from './variants';

export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const ANIMATION_DURATION_MS = 600;

/** Writes `<variant>/<scene>.png` for each of `variants`. */
export async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  variants: Variant[],
): Promise<void> {
  const {
    name,
    path: route,
    data,
    faults = {},
    setUp,
    interact,
    expectedText,
    waitUntilReady,
    scrollToText,
    ...previewOptions
  } = scene;
  const server = await startFakeServer({ ...createDemoData(), ...data });
  const page = await browser.newPage({ ...CONTEXT_OPTIONS, deviceScaleFactor: 2, hasTouch: true });
  page.on('pageerror', (error) => console.error(`${name}: ${error.message}`));
  let cleanUp: void | (() => Promise<void>) = undefined;

  try {
    const session = await page.context().newCDPSession(page);
    if (variants[0]) await emulatePhone(page, session, variants[0]);
    Object.entries(faults).forEach(([pathPrefix, fault]) => server.setFault(pathPrefix, fault));
    cleanUp = await setUp?.(page, server);
    await openPreview(page, previewUrl + route, { apiUrl: server.url, ...previewOptions });
    await page.locator('#root > *').first().waitFor();
    await interact?.(page, server);
    if (expectedText) await findVisibleText(page, expectedText).waitFor();

    for (const variant of variants) {
      await emulatePhone(page, session, variant);
      if (variant.fontScale) await scaleText(page, variant.fontScale);
      if (scrollToText) {
        await findVisibleText(page, scrollToText).evaluate((element) => {
          element.style.scrollMarginTop = '24px';
          element.scrollIntoView();
        });
      }
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await waitUntilReady?.(page);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant.name, `${name}.png`) });
    }
  } catch (error) {
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'failed', `${name}.png`) });
    throw error;
  } finally {
    await page.close();
    await cleanUp?.();
    await server.stop();
  }
}

function findVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}
