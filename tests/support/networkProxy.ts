import { connect, createServer } from 'node:net';
import { listenOnLoopback } from '../../dev/listenOnLoopback';

/** Starts a TCP proxy to `targetUrl` that stands for the phone's connection. */
export async function startNetworkProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  let isOnline = true;
  let lostRequestLine: string | null = null;
  let onResponseLost = () => {};

  const listener = await listenOnLoopback(
    createServer((client) => {
      if (!isOnline) {
        client.resetAndDestroy();
        return;
      }
      const upstream = connect(Number(port), hostname);
      let isResponseLost = false;

      client.on('data', (chunk) => {
        if (
          lostRequestLine !== null &&
          chunk.toString('latin1').startsWith(`${lostRequestLine} `)
        ) {
          isResponseLost = true;
          lostRequestLine = null;
        }
        upstream.write(chunk);
      });
      upstream.on('data', (chunk) => {
        if (!isResponseLost) return client.write(chunk);
        client.destroy();
        onResponseLost();
      });

      client.on('close', () => upstream.destroy()).on('error', () => upstream.destroy());
      upstream.on('close', () => client.end()).on('error', () => client.resetAndDestroy());
    }),
  );

  return {
    url: listener.url,
    stop: listener.stop,
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      if (!isOnline) listener.closeConnections();
    },
    /** Drops the response to the next `requestLine`, such as `POST /help-requests`, then resolves. */
    loseNextResponse(requestLine: string) {
      lostRequestLine = requestLine;
      return new Promise<void>((resolve) => (onResponseLost = resolve));
    },
  };
}
