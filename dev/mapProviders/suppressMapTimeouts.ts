import type { Page } from '@playwright/test';

/** Drops timers of 8 seconds or more: software WebGL on a busy machine outlasts Mapbox's timeout. */
export async function suppressMapTimeouts(page: Page): Promise<void> {
  await page.addInitScript(`{
    const startTimer = window.setTimeout;
    window.setTimeout = (...args) => (args[1] >= 8000 ? 0 : startTimer(...args));
  }`);
}
