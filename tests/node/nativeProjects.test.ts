import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SAMPLE_BUILD_SETTINGS } from '../../dev/constants';
import { runExpoCommand } from '../../dev/expoCli';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listMatches(filePath, pattern) {
  return Array.from(readProjectFile(filePath).matchAll(pattern), (match) => match[1]);
}

beforeAll(async () => {
  for (const name of [
    'app.config.ts',
    'assets',
    'package.json',
    'plugins',
    'src',
    'tsconfig.json',
  ]) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpoCommand(['prebuild', '--no-install'], projectDirectory, {
    ...SAMPLE_BUILD_SETTINGS,
    CI: '1',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android backup is off', () => {
  expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

test('iOS excludes the Documents directory from backups before the app starts', () => {
  expect(readProjectFile('ios/Domvstroyu/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
  );
});

test("the app's Android manifest requests only the permissions that it uses", () => {
  expect(
    listMatches(MANIFEST_PATH, /android\.permission\.(\w+)"(?! tools:node="remove")/g),
  ).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('the camera, location and photo prompts of iOS are in Russian', () => {
  const pattern = /<key>NS(\w+)UsageDescription<\/key>\s*<string>[А-Я]/g;

  expect(listMatches('ios/Domvstroyu/Info.plist', pattern)).toEqual([
    'Camera',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
});
