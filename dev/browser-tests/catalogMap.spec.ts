// The app in the browser preview, with the server's map pages and the providers' stand-ins.
import { expect, test, type Page } from '@playwright/test';
import { startFakeServer, type FakeServer } from '../fakeServer';
import { createDemoData } from '../fakeServer/demoData';
import type { Listener } from '../listenOnLoopback';
import { interceptMapProviders, PROVIDER_URLS } from '../mapProviders/interceptMapProviders';
import { serveMapPages } from '../mapProviders/serveMapPages';
import { suppressMapTimeouts } from '../mapProviders/suppressMapTimeouts';
import { openPreview } from '../preview/browser';
import { servePreview } from '../preview/previewBuild';

let preview: Listener;
let server: FakeServer;

test.beforeAll(async () => {
  preview = await servePreview();
  server = await startFakeServer(createDemoData());
});
test.afterAll(() => Promise.all([preview.stop(), server.stop()]));

function leaveUnanswered() {}

async function selectRegion(page: Page, name: string) {
  await page.getByRole('button', { name: /^Регион/ }).click();
  await page.getByRole('radio', { name }).click();
}

async function openMap(page: Page, regionName: string) {
  await openPreview(page, preview.url, { apiUrl: server.url });
  await selectRegion(page, regionName);
  await page.getByRole('radio', { name: 'Карта' }).click();
  return page.frameLocator('iframe');
}

test.describe('with map keys', () => {
  let stopMapServer: () => Promise<void>;

  test.beforeEach(async ({ page }) => {
    stopMapServer = await serveMapPages(page, server.url);
  });
  test.afterEach(() => stopMapServer());

  test.describe('on Mapbox', () => {
    test.beforeEach(({ page }) => suppressMapTimeouts(page));

    test('a pin opens its mini card, and the card opens the property', async ({ page }) => {
      const map = await openMap(page, 'Воронежская область');

      await map.getByRole('button', { name: 'Яблоневая слобода' }).click();
      await page.getByRole('button', { name: 'Яблоневая слобода' }).click();

      await expect(page).toHaveURL(/\/property\/yablonevaya-sloboda$/);
    });

    test('a tap on a cluster zooms in to its pins', async ({ page }) => {
      const map = await openMap(page, 'Краснодарский край');

      await map.getByRole('button', { name: '3 новостройки' }).click();

      for (const name of ['Липовый парк', 'Кубанские террасы', 'Тёплый ветер']) {
        await expect(map.getByRole('button', { name })).toBeInViewport();
      }
    });

    test('a filter change replaces the pins without reloading the page', async ({ page }) => {
      const map = await openMap(page, 'Воронежская область');
      await expect(map.getByRole('button', { name: 'Яблоневая слобода' })).toBeVisible();
      const getLoadTime = () => map.locator('body').evaluate(() => performance.timeOrigin);
      const loadTime = await getLoadTime();

      await selectRegion(page, 'Калининградская область');

      await expect(map.getByRole('button', { name: 'Каштановый двор' })).toBeInViewport();
      expect(await getLoadTime()).toBe(loadTime);
    });
  });

  test('Yandex replaces Mapbox when its tiles hang', async ({ page }) => {
    await page.route(PROVIDER_URLS.mapboxTiles, leaveUnanswered);

    const map = await openMap(page, 'Воронежская область');

    await expect(map.getByTestId('yandex-map').getByRole('button')).toHaveCount(2);
  });

  test('Retry loads the map after Mapbox has failed and Yandex has hung', async ({ page }) => {
    await page.route(PROVIDER_URLS.mapboxScript, (route) => route.abort());
    await page.route(PROVIDER_URLS.yandexScript, leaveUnanswered, { times: 1 });
    const map = await openMap(page, 'Воронежская область');

    await page.getByRole('button', { name: 'Повторить' }).click();

    await expect(map.getByRole('button', { name: 'Яблоневая слобода' })).toBeVisible();
  });
});

test('without map keys, the dev entry lists the pins', async ({ page }) => {
  await interceptMapProviders(page);

  const map = await openMap(page, 'Воронежская область');

  await expect(map.getByRole('main').getByRole('button')).toHaveCount(2);
});
