import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface Listener {
  url: string;
  port: number;
  /** Ends the open connections and keeps listening. */
  closeConnections: () => void;
  stop: () => Promise<void>;
}

/** Binds an HTTP or TCP `server` to a loopback `port`; 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<Listener> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  function closeConnections(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  function stopServer(): Promise<void> {
    closeConnections();
    return new Promise((resolve) => server.close(() => resolve()));
  }

  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://127.0.0.1:${boundPort}`,
    port: boundPort,
    closeConnections,
    stop: stopServer,
  };
}
