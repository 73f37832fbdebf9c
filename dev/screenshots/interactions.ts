import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Cuts the connection once `text` and the photos have loaded, which leaves a cache. */
export async function goOfflineAfter(page: Page, text: string): Promise<void> {
  await page.getByText(text).first().waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}
