import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '../paths';

/** The server's environment variables. */
export type ServerSettings = Record<string, string>;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  exited: Promise<void>;
  stop: () => Promise<void>;
}

type BuildProfile = 'debug' | 'release';

function getBuildPath(profile: BuildProfile): string {
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
  return path.join(targetDirectory, profile, 'military-mortgage-server');
}

/** The debug build, unless SERVER_BINARY names another. */
function getBinaryPath(): string {
  return process.env.SERVER_BINARY ?? getBuildPath('debug');
}

/** Compiles the server and resolves to the path of its binary. */
export async function buildServer(profile: BuildProfile = 'debug'): Promise<string> {
  const args = ['build', '--locked', ...(profile === 'release' ? ['--release'] : [])];
  const [exitCode] = await once(
    spawn('cargo', args, { cwd: SERVER_DIRECTORY, stdio: 'inherit' }),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`cargo build exited with code ${exitCode}`);
  return getBuildPath(profile);
}

/** Runs a subcommand with `input` on standard input, and resolves to its standard output. */
export async function runServerCommand(
  args: string[],
  settings: ServerSettings,
  input?: string,
): Promise<string> {
  const execution = promisify(execFile)(getBinaryPath(), args, {
    env: { ...process.env, ...settings },
    maxBuffer: Infinity,
  });
  execution.child.stdin?.end(input);
  return (await execution).stdout;
}

/** Loads `content`, the JSON of `import content` with absolute photo paths. */
export async function importContent(content: object, settings: ServerSettings): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'content-'));
  const filePath = path.join(directory, 'content.json');
  try {
    await writeFile(filePath, JSON.stringify(content));
    await runServerCommand(['import', 'content', filePath], settings);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs `serve` and resolves once the server listens. */
export async function startServerProcess(settings: ServerSettings): Promise<ServerProcess> {
  const child = spawn(getBinaryPath(), ['serve'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', (line) =>
      resolve(line.replace('listening on ', '')),
    );
    child.once('error', reject);
    child.once('exit', (code) =>
      reject(new Error(`The server exited with code ${code} before listening`)),
    );
  });

  function stopProcess(): Promise<void> {
    child.kill();
    return exited;
  }

  return { url, pid: child.pid, exited, stop: stopProcess };
}
