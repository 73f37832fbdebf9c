import { startFakeServer, type FakeData } from '../../dev/fakeServer';
import {
  startTemporaryServer,
  type TemporaryServerOptions,
} from '../../dev/server/temporaryServer';
import { registerCleanup } from './cleanup';

/** Starts the fake server for the current test. */
export async function createFakeServer(data?: Partial<FakeData>) {
  const server = await startFakeServer(data);
  registerCleanup(server.stop);
  return server;
}

/** Starts the real server on a database of its own for the current test. */
export async function createRealServer(options?: TemporaryServerOptions) {
  const server = await startTemporaryServer(options);
  registerCleanup(server.stop);
  return server;
}
