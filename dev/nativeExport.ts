import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { SAMPLE_BUILD_SETTINGS } from './constants';
import { runExpoCommand } from './expoCli';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';

export interface NativeBundle {
  bytecodeSizeBytes: number;
  /** The paths of the modules in the bundle. */
  sources: string[];
}

/** Exports the production entry for `platform` as Hermes bytecode. */
export async function exportNativeBundle(platform: 'ios' | 'android'): Promise<NativeBundle> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'export', platform);
  await runExpoCommand(
    ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    ROOT_DIRECTORY,
    SAMPLE_BUILD_SETTINGS,
  );

  const bundleDirectory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
  const fileName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) throw new Error(`No .hbc file in ${bundleDirectory}`);
  const bytecodePath = path.join(bundleDirectory, fileName);
  const { sources } = JSON.parse(await readFile(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return { bytecodeSizeBytes: (await stat(bytecodePath)).size, sources };
}
