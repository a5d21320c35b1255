import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailServer } from '../../../dev/startMailServer.js';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { startFeedServer } from '../support/startFeedServer.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { countRows, createTestDatabase, selectStatusById } from '../support/testDatabase.js';
import { putFixtures, startTestServer } from '../support/testServer.js';
import { requestCode } from '../support/testUsers.js';
import { waitUntil } from '../support/waitUntil.js';
import { listDistinctOutcomes, runWithWriteLoad, sendAppRequest } from '../support/writeLoad.js';

// More requests than a backend has database connections.
const EMAILS = Array.from({ length: 16 }, (_, index) => `fan${index}@example.com`);

const { database, databaseUrl } = await createTestDatabase();

test('with a stalled mail server', async (context) => {
  const mailServer = await startMailServer();
  const proxy = await startTcpProxy(context, mailServer.url);
  context.after(mailServer.close);
  const server = await startTestServer(context, databaseUrl, { SMTP_URL: proxy.url });
  proxy.setMode('stall');
  const codeResponses = Promise.all(
    EMAILS.map((email) => sendAppRequest(server, 'POST /auth/request', { body: { email } })),
  );
  await waitUntil(async () => (await countRows(database, 'sign_in_codes')) === EMAILS.length);

  await context.test('other writes succeed', async () => {
    const { responses } = await runWithWriteLoad({ database, servers: [server] });
    assert.deepEqual(listDistinctOutcomes(responses), ['201']);
  });

  await context.test('each code request is UNAVAILABLE within 8 s', async () => {
    assert.deepEqual(listDistinctOutcomes(await codeResponses), ['503 UNAVAILABLE']);
  });

  await context.test('a code is sent as soon as the mail server responds again', async () => {
    proxy.forwardNewConnections();
    assert.equal((await requestCode(server, EMAILS[0])).outcome, '204');
  });
});

test('with a stalled feed', async (context) => {
  const feed = await startFeedServer(context);
  feed.stall();
  const server = await startTestServer(context, databaseUrl, { FIXTURE_FEED_URL: feed.url });
  await waitUntil(() => feed.getRequestCount() === 1);

  await context.test('writes succeed', async () => {
    const { responses } = await runWithWriteLoad({ database, servers: [server] });
    assert.deepEqual(listDistinctOutcomes(responses), ['201']);
  });

  await context.test('an operator can import the scores', async () => {
    await putFixtures(server.url, [buildFixture()]);
    assert.deepEqual(await selectStatusById(database), { '20261231-jkj-samsung': 'final' });
  });
});
