import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

test('src/api/schema.d.ts is generated from the current server/openapi.json', () => {
  const generated = execFileSync('node_modules/.bin/openapi-typescript', ['server/openapi.json'], {
    encoding: 'utf8',
  });

  expect(readFileSync('src/api/schema.d.ts', 'utf8')).toBe(generated);
});
