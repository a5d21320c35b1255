import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { selectSeasons } from '../../../server/src/features/fixture/fixtureQueries.js';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { createTestDatabase, deleteFixtures } from '../support/testDatabase.js';
import { fetchJson, putFixtures, readRefusal, startTestServer } from '../support/testServer.js';

const { database, databaseUrl } = await createTestDatabase();
beforeEach(() => deleteFixtures(database));

/** Starts a server that has an open connection and one fixture, and then applies `faultMode`. */
const startServerWithFault = async (context, faultMode) => {
  const proxy = await startTcpProxy(context, databaseUrl);
  const server = await startTestServer(context, proxy.url);
  await putFixtures(server.url, [buildFixture()]);
  proxy.setMode(faultMode);
  return { ...server, proxy };
};

for (const path of ['/health', '/fixtures?season=2026-27']) {
  test(`GET ${path} is UNAVAILABLE when connections drop`, async (context) => {
    const { url } = await startServerWithFault(context, 'reset');
    assert.deepEqual(await readRefusal(await fetch(url + path)), [503, 'UNAVAILABLE']);
  });
}

test('open and new connections to a stalled database time out with 503', async (context) => {
  const { url } = await startServerWithFault(context, 'stall');
  const responses = await Promise.all([fetch(`${url}/health`), putFixtures(url, [])]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [503, 503],
  );
});

test('service resumes when the database is reachable again', async (context) => {
  const { url, proxy } = await startServerWithFault(context, 'reset');
  await fetch(`${url}/fixtures?season=2026-27`);
  proxy.setMode('forward');
  assert.deepEqual(await fetchJson(`${url}/fixtures?season=2026-27`), [buildFixture()]);
});

test('a fault is logged by route, without the URL, an IP address or SQL', async (context) => {
  const { url, logLines } = await startServerWithFault(context, 'reset');
  await fetch(`${url}/health?token=secret-value`);
  assert.match(logLines.join(''), /"route":"\/health"/);
  assert.doesNotMatch(logLines.join(''), /secret-value|127\.0\.0\.1|SELECT/);
});

test('runTransaction rolls back when its callback rejects', async () => {
  const transactionResult = database.runTransaction(async (transaction) => {
    await transaction.query("INSERT INTO seasons VALUES ('2026-27', now())");
    throw new Error('callback failed');
  });
  await assert.rejects(transactionResult, /callback failed/);
  assert.deepEqual(await selectSeasons(database), []);
});

test('a connection that ends in a transaction is a DatabaseUnavailableError', async () => {
  await assert.rejects(
    database.runTransaction((transaction) =>
      transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    ),
    { name: 'DatabaseUnavailableError' },
  );
});
