import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { executeMaintenanceSql, getDatabaseUrl } from './database';
import {
  importContent,
  runServerCommand,
  startServerProcess,
  type ServerProcess,
  type ServerSettings,
} from './serverBinary';

export interface TemporaryServerOptions {
  /** The JSON of `import content`, loaded before the server starts. */
  content?: object;
  settings?: ServerSettings;
}

export interface TemporaryServer extends ServerProcess {
  databaseUrl: string;
  /** Pass them to `runServerCommand` to act on this server's data. */
  settings: ServerSettings;
}

/** Starts the real server on a new database and file store, which `stop` deletes. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const databaseName = `military_mortgage_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'files-'));
  const settings = {
    DATABASE_URL: databaseUrl,
    DATABASE_MAX_CONNECTIONS: '5',
    FILE_STORE_URL: pathToFileURL(fileDirectory).href,
    LISTEN_ADDRESS: '127.0.0.1:0',
    RUST_LOG: 'error',
    ...options.settings,
  };

  async function deleteData(): Promise<void> {
    await executeMaintenanceSql(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    await rm(fileDirectory, { recursive: true, force: true });
  }

  try {
    await runServerCommand(['migrate'], settings);
    if (options.content) await importContent(options.content, settings);
    const server = await startServerProcess(settings);
    return { ...server, databaseUrl, settings, stop: () => server.stop().then(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
