import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { runExpoCommand } from '../expoCli';
import { listenOnLoopback, type Listener } from '../listenOnLoopback';
import { DEV_DIRECTORY, OUTPUT_DIRECTORY } from '../paths';

const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** Exports the dev entry as a static site. */
export async function buildPreview(): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  await runExpoCommand(args, DEV_DIRECTORY);
}

/** Serves the output of the last `buildPreview`. */
export function servePreview(): Promise<Listener> {
  return listenOnLoopback(createServer(sirv(PREVIEW_DIRECTORY, { single: true })));
}
