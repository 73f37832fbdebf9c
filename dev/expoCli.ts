import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs the Expo CLI in `projectDirectory` without network access; its output shows on failure. */
export async function runExpoCommand(
  args: string[],
  projectDirectory: string,
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
