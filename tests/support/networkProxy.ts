import { connect, createServer } from 'node:net';
import { listenOnLoopback } from '../../dev/listenOnLoopback';

/** Starts a TCP proxy to `targetUrl` that stands for the phone's connection. */
export async function startNetworkProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  let isOnline = true;
  let lostRequestLine: string | null = null;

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
      upstream.on('data', (chunk) => (isResponseLost ? client.destroy() : client.write(chunk)));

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
    /** The next request that matches, such as `POST /help-requests`, arrives but gets no response. */
    loseNextResponse(requestLine: string) {
      lostRequestLine = requestLine;
    },
  };
}
