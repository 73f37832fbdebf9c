import { createServer } from 'node:http';
import { createDemoContent } from './demo';
import { listenOnLoopback, type Listener } from './listenOnLoopback';

/**
 * Starts the source of the server's daily refresh; its `url` is the value for OFFERS_SOURCE_URL.
 * The offers have the demo content's IDs, so a database that already holds them gets no duplicates.
 */
export function startOffersSource({ port }: { port: number }): Promise<Listener> {
  const server = createServer((_request, response) => {
    const { bankOffers, schemeParams } = createDemoContent(new Date());
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify({ bankOffers, schemeParams }));
  });
  return listenOnLoopback(server, port);
}
