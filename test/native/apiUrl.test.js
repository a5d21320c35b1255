import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { assertReleaseApiUrl, readApiUrl } from '../../mobile/apiUrl.config.js';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'buzzerlog-env-'));
const envFilePath = path.join(temporaryDirectory, '.env');
writeFileSync(envFilePath, '# Backend\nAPI_URL="https://file.test"\n');

after(() => rmSync(temporaryDirectory, { recursive: true }));

test('readApiUrl reads the .env file', () => {
  assert.equal(readApiUrl({}, envFilePath), 'https://file.test');
});

test('readApiUrl prefers the environment to the .env file', () => {
  assert.equal(readApiUrl({ API_URL: 'https://shell.test' }, envFilePath), 'https://shell.test');
});

test('readApiUrl removes a trailing slash', () => {
  assert.equal(readApiUrl({ API_URL: 'https://shell.test/' }, envFilePath), 'https://shell.test');
});

test('readApiUrl returns an empty string without a variable or a file', () => {
  assert.equal(readApiUrl({}, path.join(temporaryDirectory, 'missing')), '');
});

test('assertReleaseApiUrl accepts an https URL with a port and a path', () => {
  assert.doesNotThrow(() => assertReleaseApiUrl('https://buzzerlog.test:8443/api'));
});

for (const apiUrl of ['', 'http://buzzerlog.test', 'buzzerlog.test', 'https://', 'https://a b']) {
  test(`assertReleaseApiUrl refuses "${apiUrl}"`, () => {
    assert.throws(() => assertReleaseApiUrl(apiUrl), /API_URL must be an https:\/\/ URL/);
  });
}
