import type { Page } from '@playwright/test';
import { faults } from '../../fakeServer';
import { serveMapPages } from '../../mapProviders/serveMapPages';
import { suppressMapTimeouts } from '../../mapProviders/suppressMapTimeouts';
import type { Scene } from '../scene';

const SOFTWARE_WEBGL_TIMEOUT_MS = 120_000;

/** Opens the map of `regionName`, or of the whole catalog, and taps the marker named `markerName`. */
async function openMap(page: Page, regionName?: string, markerName?: string): Promise<void> {
  if (regionName) {
    await page.getByRole('button', { name: /^Регион/ }).click();
    await page.getByRole('radio', { name: regionName }).click();
  }
  await page.getByRole('radio', { name: 'Карта' }).click();
  if (markerName) {
    await page.frameLocator('iframe').getByRole('button', { name: markerName }).click();
  }
}

const renderedMap = {
  path: '/',
  setUp: async (page, server) => {
    page.setDefaultTimeout(SOFTWARE_WEBGL_TIMEOUT_MS);
    await suppressMapTimeouts(page);
    return serveMapPages(page, server.url);
  },
  waitUntilReady: async (page) => {
    await page.frameLocator('iframe').locator('canvas ~ * > .marker').first().waitFor();
    await page.waitForTimeout(1000);
  },
} satisfies Partial<Scene>;

export const scenes: Scene[] = [
  { ...renderedMap, name: 'map-clusters', interact: (page) => openMap(page) },
  {
    ...renderedMap,
    name: 'map-selection',
    interact: (page) => openMap(page, 'Ростовская область', 'Речной каскад'),
  },
  {
    ...renderedMap,
    name: 'map-shared-coordinates',
    interact: (page) => openMap(page, 'Московская область', '2 новостройки'),
  },
  {
    name: 'map-pin-list',
    path: '/',
    interact: (page) => openMap(page, 'Краснодарский край', 'Липовый парк'),
  },
  {
    name: 'map-no-matches',
    path: '/',
    interact: (page) => openMap(page, 'Приморский край'),
    expectedText: 'Сбросить',
  },
  {
    name: 'map-loading',
    path: '/',
    faults: { '/map': { delayMs: 60_000 } },
    interact: (page) => openMap(page),
    expectedText: 'Загружаем карту',
  },
  {
    name: 'map-failure',
    path: '/',
    faults: { '/map': faults.offline },
    interact: (page) => openMap(page),
    expectedText: 'Карта не загрузилась',
  },
];
