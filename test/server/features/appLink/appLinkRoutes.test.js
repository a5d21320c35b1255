import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../../support/testDatabase.js';
import { fetchJson, startTestServer } from '../../support/testServer.js';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const { databaseUrl } = await createTestDatabase();

test('the iOS file gives invite links to the app of APPLE_TEAM_ID', async (context) => {
  const { url } = await startTestServer(context, databaseUrl, { APPLE_TEAM_ID: 'ABCDE12345' });
  assert.deepEqual((await fetchJson(url + IOS_PATH)).applinks.details, [
    { appIDs: ['ABCDE12345.com.buzzerlog'], components: [{ '/': '/invite/*' }] },
  ]);
});

test('the Android file lists each of ANDROID_CERT_FINGERPRINTS', async (context) => {
  const fingerprints = ['14', 'E9'].map((byte) => Array(32).fill(byte).join(':'));
  const { url } = await startTestServer(context, databaseUrl, {
    ANDROID_CERT_FINGERPRINTS: fingerprints.join(', '),
  });
  const [{ target }] = await fetchJson(url + ANDROID_PATH);
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'com.buzzerlog',
    sha256_cert_fingerprints: fingerprints,
  });
});

for (const path of [IOS_PATH, ANDROID_PATH]) {
  test(`${path} is absent without its variable`, async (context) => {
    const { url } = await startTestServer(context, databaseUrl);
    assert.equal((await fetch(url + path)).status, 404);
  });
}
