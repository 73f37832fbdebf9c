import type { Page } from '@playwright/test';
import { startTemporaryServer } from '../server/temporaryServer';
import { interceptMapProviders, MAP_KEYS } from './interceptMapProviders';

/**
 * Makes the fake server at `apiUrl` appear to have the real server's map pages, with the providers
 * intercepted. Resolves to a function that stops the real server.
 */
export async function serveMapPages(page: Page, apiUrl: string): Promise<() => Promise<void>> {
  // The preview fetches a map page from another origin.
  const settings = { ...MAP_KEYS, CORS_ALLOWED_ORIGINS: '*' };
  const server = await startTemporaryServer({ settings });
  await interceptMapProviders(page);
  await page.route(`${apiUrl}/map/**`, (route, request) =>
    route.continue({ url: request.url().replace(apiUrl, server.url) }),
  );
  return server.stop;
}
