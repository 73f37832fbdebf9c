import type { CDPSession, Page } from '@playwright/test';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  fontScale?: number;
}

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

/** Scaled text comes last, because `scaleText` cannot be undone. */
export const VARIANTS: Variant[] = [
  { name: 'large-light', ...LARGE_PHONE, colorScheme: 'light' },
  { name: 'large-dark', ...LARGE_PHONE, colorScheme: 'dark' },
  { name: 'small-dark', ...SMALL_PHONE, colorScheme: 'dark' },
  { name: 'small-light', ...SMALL_PHONE, colorScheme: 'light' },
  { name: 'small-text-130', ...SMALL_PHONE, colorScheme: 'light', fontScale: 1.3 },
];

export async function emulatePhone(
  page: Page,
  session: CDPSession,
  variant: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  // The app can miss the scheme's change event when it renders for a new size in the same frame.
  await page.evaluate('new Promise(requestAnimationFrame)');
  await page.setViewportSize(variant.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
}

/** Imitates the system's text size setting, which a browser does not apply to pixel sizes. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(async (scale) => {
    globalThis.previewOverrides = { ...globalThis.previewOverrides, fontScale: scale };
    window.visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
  }, fontScale);
  await page.locator('[dir="auto"], input, textarea, span').evaluateAll((elements, scale) => {
    const measurements = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
      if (!fontFamily.includes('Onest')) continue;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
