import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { ROOT_DIRECTORY } from '../paths';
import { createStyle, createTile } from './localStyle';

/** Server settings that enable both map pages. */
export const MAP_KEYS = { MAPBOX_ACCESS_TOKEN: 'pk.test', YANDEX_MAPS_API_KEY: 'test' };

export const PROVIDER_URLS = {
  mapboxScript: 'https://api.mapbox.com/mapbox-gl-js/*/mapbox-gl.js',
  mapboxStylesheet: 'https://api.mapbox.com/mapbox-gl-js/*/mapbox-gl.css',
  mapboxStyle: 'https://api.mapbox.com/styles/**',
  mapboxTiles: 'https://api.mapbox.com/v4/**',
  yandexScript: 'https://api-maps.yandex.ru/v3/**',
};

function readMapLibreFile(fileName: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'node_modules/maplibre-gl/dist', fileName), 'utf8');
}

function bundleScript(fileName: string): { contentType: string; body: string | undefined } {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, fileName)],
    bundle: true,
    write: false,
    define: {
      WORKER_SOURCE: JSON.stringify(readMapLibreFile('maplibre-gl-worker.mjs')),
      'import.meta.url': 'document.baseURI',
    },
  });
  return { contentType: 'text/javascript', body: outputFiles[0]?.text };
}

/**
 * Answers the providers' requests with stand-ins and aborts every other non-loopback request.
 * A route that the caller adds afterwards takes precedence.
 */
export async function interceptMapProviders(page: Page): Promise<void> {
  await page.route(
    ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
    (route) => route.abort(),
  );
  await page.route(PROVIDER_URLS.mapboxScript, (route) =>
    route.fulfill(bundleScript('mapboxSdk.ts')),
  );
  await page.route(PROVIDER_URLS.mapboxStylesheet, (route) =>
    route.fulfill({ contentType: 'text/css', body: readMapLibreFile('maplibre-gl.css') }),
  );
  await page.route(PROVIDER_URLS.mapboxStyle, (route, request) =>
    route.fulfill({ json: createStyle(request.url().includes('dark')) }),
  );
  await page.route(PROVIDER_URLS.mapboxTiles, (route) => route.fulfill({ body: createTile() }));
  await page.route(PROVIDER_URLS.yandexScript, (route) =>
    route.fulfill(bundleScript('yandexSdk.ts')),
  );
}
