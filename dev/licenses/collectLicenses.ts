import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

interface Manifest {
  license: string;
  repository: string | { url: string };
  dependencies: Record<string, string>;
}

interface LicenseEntry {
  name: string;
  license: string;
  copyright: string | null;
  url: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns the first copyright line of the package's license file, without contact addresses. */
function findCopyright(directory: string): string | null {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (fileName === undefined) return null;
  const text = readFileSync(path.join(directory, fileName), 'utf8');
  const holder = /^\s*Copyright (?:\(c\) |© )?(.+?)(?: ?[<(]| http|$)/im.exec(text)?.[1];
  return holder === undefined ? null : `© ${holder.trim()}`;
}

function getRepositoryUrl(repository: Manifest['repository']): string {
  const address = typeof repository === 'string' ? repository : repository.url;
  const name = /(?:^|^github:|github\.com[:/])([\w-]+\/[\w.-]+?)(?:\.git)?(?:$|[/#])/.exec(
    address,
  )?.[1];
  if (name === undefined) throw new Error(`repository is not a GitHub address: ${address}`);
  return `https://github.com/${name}`;
}

/** Describes each installed package that package.json lists under `dependencies`. */
export function collectLicenses(): LicenseEntry[] {
  return Object.keys(readManifest(ROOT_DIRECTORY).dependencies).map((name) => {
    const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
    const { license, repository } = readManifest(directory);
    return {
      name,
      license,
      copyright: findCopyright(directory),
      url: getRepositoryUrl(repository),
    };
  });
}
