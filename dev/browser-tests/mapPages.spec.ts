// The server's map pages without the app: each test takes the app's side of the protocol.
import { expect, test, type Page, type Route } from '@playwright/test';
import {
  interceptMapProviders,
  MAP_KEYS,
  PROVIDER_URLS,
} from '../mapProviders/interceptMapProviders';
import { startTemporaryServer, type TemporaryServer } from '../server/temporaryServer';

const CENTER = { lat: 45.04, lon: 38.98 };
const PIN = {
  ...CENTER,
  id: 'pin:1',
  kind: 'pin',
  label: '4,9 млн',
  accessibilityLabel: 'Липовый парк',
  isSelected: false,
};

let server: TemporaryServer;

test.beforeAll(async () => {
  server = await startTemporaryServer({ settings: MAP_KEYS });
});
test.afterAll(() => server.stop());
test.beforeEach(({ page }) => interceptMapProviders(page));

/** Opens a page and resolves once it has reported `mapReady` or `mapFailed` as its `outcome`. */
async function openMapPage(page: Page, provider: string, messageTarget = 'window') {
  const events = [];
  await page.exposeFunction('recordEvent', (message) => events.push(JSON.parse(message)));
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (message) => recordEvent(message) }',
  );
  await page.goto(`${server.url}/map/${provider}`);
  await expect.poll(() => events).toEqual([{ type: 'pageLoaded' }]);

  const sendMessage = (message: string) =>
    page.evaluate(
      ([target, data]) => window[target].dispatchEvent(new MessageEvent('message', { data })),
      [messageTarget, message],
    );
  const sendCommand = (command: object) => sendMessage(JSON.stringify(command));

  await sendCommand({
    type: 'createMap',
    camera: { center: CENTER, zoom: 10, bottomInset: 0 },
    theme: { isDark: false, colors: {} },
  });
  await expect.poll(() => events.length).toBeGreaterThan(1);
  return { events, outcome: events[1].type, sendCommand, sendMessage };
}

for (const provider of ['mapbox', 'yandex']) {
  test.describe(`the ${provider} page`, () => {
    test('draws a marker at its coordinates', async ({ page }) => {
      const { sendCommand } = await openMapPage(page, provider);

      await sendCommand({ type: 'setMarkers', markers: [{ ...PIN, lon: 39.08 }] });

      // At zoom 10, 0.1° of longitude is 146 pixels; the screen's center is at 195, 422.
      const { x, y, width, height } = await page.getByText('4,9 млн').boundingBox();
      expect([Math.round(x + width / 2), Math.round(y + height / 2)]).toEqual([341, 422]);
    });

    test('removes a marker that the app no longer sends', async ({ page }) => {
      const { sendCommand } = await openMapPage(page, provider);
      await sendCommand({
        type: 'setMarkers',
        markers: [PIN, { ...PIN, id: 'pin:2', label: '7 млн' }],
      });

      await sendCommand({ type: 'setMarkers', markers: [PIN] });

      await expect(page.getByText('млн')).toHaveText(['4,9 млн']);
    });

    test('tells a tap on a marker from a tap on the map', async ({ page }) => {
      const { events, sendCommand } = await openMapPage(page, provider);
      await sendCommand({ type: 'setMarkers', markers: [PIN] });

      await page.getByRole('button', { name: 'Липовый парк' }).click();
      await page.mouse.click(100, 700);

      await expect
        .poll(() => events.filter(({ type }) => type.endsWith('Pressed')))
        .toEqual([{ type: 'markerPressed', markerId: 'pin:1' }, { type: 'mapPressed' }]);
    });

    test('reports the viewport after a move', async ({ page }) => {
      const { events, sendCommand } = await openMapPage(page, provider);

      await sendCommand({
        type: 'moveCamera',
        camera: { center: { lat: 55.8, lon: 37.6 }, zoom: 14, bottomInset: 0 },
      });

      const lat = expect.closeTo(55.8, 1);
      const lon = expect.closeTo(37.6, 1);
      await expect
        .poll(() => events.at(-1).viewport)
        .toEqual({ zoom: 14, bounds: { west: lon, south: lat, east: lon, north: lat } });
    });

    test('fits bounds above the bottom inset', async ({ page }) => {
      const { events, sendCommand } = await openMapPage(page, provider);
      await sendCommand({ type: 'setMarkers', markers: [PIN] });

      const bounds = { west: 38.97, south: PIN.lat, east: 38.99, north: 46 };
      await sendCommand({ type: 'moveCamera', camera: { bounds, bottomInset: 200 } });
      await expect.poll(() => events.at(-1).type).toBe('viewportChanged');

      // 844 pixels of height, less the inset and 64 of padding.
      const { y, height } = await page.getByText('4,9 млн').boundingBox();
      expect(y + height / 2).toBeCloseTo(580, -1);
    });
  });
}

test.describe('the shared page script', () => {
  test('fits bounds when the inset covers most of the map', async ({ page }) => {
    const { events, sendCommand } = await openMapPage(page, 'mapbox');

    const bounds = { west: 37.5, south: 55.7, east: 37.7, north: 55.8 };
    await sendCommand({ type: 'moveCamera', camera: { bounds, bottomInset: 800 } });

    await expect.poll(() => events.at(-1).viewport.bounds.north).toBeGreaterThan(55.8);
  });

  test('shows markup in a label as text', async ({ page }) => {
    const { sendCommand } = await openMapPage(page, 'yandex');

    await sendCommand({ type: 'setMarkers', markers: [{ ...PIN, label: '<b>5</b>' }] });

    await expect(page.getByRole('button')).toHaveText('<b>5</b>');
  });

  test('keeps the focus on a marker that becomes selected', async ({ page }) => {
    const { sendCommand } = await openMapPage(page, 'yandex');
    await sendCommand({ type: 'setMarkers', markers: [PIN] });
    await page.getByRole('button').focus();

    await sendCommand({ type: 'setMarkers', markers: [{ ...PIN, isSelected: true }] });

    await expect(page.getByRole('button', { pressed: true })).toBeFocused();
  });

  test('receives commands on the document, as Android sends them', async ({ page }) => {
    const { outcome } = await openMapPage(page, 'yandex', 'document');

    expect(outcome).toBe('mapReady');
  });

  test('ignores messages that are not commands', async ({ page }) => {
    const { sendMessage } = await openMapPage(page, 'yandex');

    for (const message of ['not JSON', 'null', '{"type":"unknown"}']) await sendMessage(message);

    expect(await page.pageErrors()).toEqual([]);
  });

  test('ignores a command that a window posts', async ({ page }) => {
    await openMapPage(page, 'yandex');

    await page.evaluate(
      (data) => window.dispatchEvent(new MessageEvent('message', { data, source: window })),
      JSON.stringify({ type: 'setMarkers', markers: [PIN] }),
    );

    await expect(page.getByRole('button')).toHaveCount(0);
  });
});

test.describe('failure signals', () => {
  const abortRequest = (route: Route) => route.abort();
  const respondWith = (response: object) => (route: Route) => route.fulfill(response);
  const rejectingSdk = {
    contentType: 'text/javascript',
    body: 'window.ymaps3 = { ready: Promise.reject(new Error("no modules")) }',
  };

  for (const [provider, cause, url, handleRoute] of [
    ['mapbox', 'its script does not load', PROVIDER_URLS.mapboxScript, abortRequest],
    ['mapbox', 'its stylesheet does not load', PROVIDER_URLS.mapboxStylesheet, abortRequest],
    ['mapbox', 'the token is refused', PROVIDER_URLS.mapboxStyle, respondWith({ status: 401 })],
    ['mapbox', 'tiles answer 500', PROVIDER_URLS.mapboxTiles, respondWith({ status: 500 })],
    ['mapbox', 'tiles answer 404', PROVIDER_URLS.mapboxTiles, respondWith({ status: 404 })],
    ['yandex', 'the key is refused', PROVIDER_URLS.yandexScript, respondWith({ status: 403 })],
    ['yandex', 'ymaps3.ready rejects', PROVIDER_URLS.yandexScript, respondWith(rejectingSdk)],
  ] as const) {
    test(`${provider} fails when ${cause}`, async ({ page }) => {
      await page.route(url, handleRoute);

      const { outcome } = await openMapPage(page, provider);

      expect(outcome).toBe('mapFailed');
    });
  }

  test('mapbox fails without WebGL', async ({ page }) => {
    await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');

    const { outcome } = await openMapPage(page, 'mapbox');

    expect(outcome).toBe('mapFailed');
  });

  test('mapbox survives a tile error after it is ready', async ({ page }) => {
    const { events, sendCommand } = await openMapPage(page, 'mapbox');
    await page.route(PROVIDER_URLS.mapboxTiles, respondWith({ status: 500 }));

    const failedTile = page.waitForResponse((response) => response.status() === 500);
    await sendCommand({ type: 'moveCamera', camera: { center: CENTER, zoom: 14, bottomInset: 0 } });
    await failedTile;
    await expect.poll(() => events.at(-1).viewport?.zoom).toBe(14);

    expect(events).not.toContainEqual({ type: 'mapFailed' });
  });
});
