import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../support/testDatabase.js';
import { fetchJson, startTestServer } from '../support/testServer.js';

const { database, databaseUrl } = await createTestDatabase();

test('GET /health is ok with a migrated database', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  assert.deepEqual(await fetchJson(`${url}/health`), { status: 'ok' });
});

for (const [acceptEncoding, expectedEncoding] of [
  ['br, gzip', 'gzip'],
  ['gzip;q=0.5', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
]) {
  test(`Accept-Encoding "${acceptEncoding}" gives Content-Encoding ${expectedEncoding}`, async (context) => {
    const { url } = await startTestServer(context, databaseUrl);
    const response = await fetch(`${url}/fixtures?season=2026-27`, {
      headers: { 'accept-encoding': acceptEncoding },
    });
    assert.equal(response.headers.get('content-encoding'), expectedEncoding);
  });
}

for (const path of ['/teams', '/fixtures?season=2026-27', '/fixtures', '/unknown']) {
  test(`GET ${path} has the security headers`, async (context) => {
    const { url } = await startTestServer(context, databaseUrl);
    assert.equal((await fetch(url + path)).headers.get('x-content-type-options'), 'nosniff');
  });
}

test('a 304 has no Content-Type, which would replace the one that a client cached', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const etag = (await fetch(`${url}/teams`)).headers.get('etag');
  const response = await fetch(`${url}/teams`, { headers: { 'if-none-match': etag } });
  assert.deepEqual([response.status, response.headers.get('content-type')], [304, null]);
});

test('HEAD of a cached response has its Content-Length', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const response = await fetch(`${url}/seasons`, {
    method: 'HEAD',
    headers: { 'accept-encoding': 'identity' },
  });
  assert.equal(response.headers.get('content-length'), '2');
});

test('POST to the URL of a cached response is NOT_FOUND', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  assert.equal((await fetch(`${url}/teams`, { method: 'POST' })).status, 404);
});

test("an idle connection is kept for 72 s, longer than a proxy's usual 60 s", async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  assert.equal((await fetch(`${url}/teams`)).headers.get('keep-alive'), 'timeout=72');
});

test('the refusal of a malformed URL does not repeat it', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  assert.deepEqual(await fetchJson(`${url}/secret-%zz`), {
    error: { code: 'VALIDATION_FAILED', message: 'URL is malformed' },
  });
});

test('a failed statement discloses no SQL in the response or the log', async (context) => {
  const { url, logLines } = await startTestServer(context, databaseUrl);
  await database.query('ALTER TABLE seasons RENAME updated_at TO renamed');
  context.after(() => database.query('ALTER TABLE seasons RENAME renamed TO updated_at'));
  assert.deepEqual(await fetchJson(`${url}/seasons`), {
    error: { code: 'INTERNAL_ERROR', message: 'internal server error' },
  });
  assert.doesNotMatch(logLines.join(''), /updated_at/);
});
