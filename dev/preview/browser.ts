import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import which from 'which';
import type { PreviewOverrides } from './overrides';

export const CONTEXT_OPTIONS: BrowserContextOptions = {
  locale: 'ru-RU',
  timezoneId: 'Europe/Moscow',
  viewport: { width: 390, height: 844 },
};

/** Selects the browser that CHROMIUM_PATH names, or else `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // A request that no test intercepts fails instead of leaving the machine.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}

export interface PreviewOptions extends PreviewOverrides {
  /** Values of user records by their key, such as `profile`, in format version 1. */
  records?: Record<string, unknown>;
}

/** Opens the browser preview at `url` with the given overrides and stored records. */
export async function openPreview(page: Page, url: string, options: PreviewOptions): Promise<void> {
  await page.addInitScript(({ records = {}, ...overrides }) => {
    if (window !== window.top) return;
    globalThis.previewOverrides = overrides;
    // A reload keeps what the app has stored.
    if (localStorage.length > 0) return;
    for (const [key, data] of Object.entries(records)) {
      localStorage.setItem(`user\\${key}`, JSON.stringify({ version: 1, data }));
    }
  }, options);
  await page.goto(url);
}
