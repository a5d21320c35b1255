import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { TEST_ACCOUNTS } from '../../dev/testAccounts.js';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { sendRequest } from '../server/support/sendRequest.js';
import { connectSocket, watchFixture } from '../server/support/socketClient.js';
import { getRankingNicknames, requestCode, signInUser } from '../server/support/testUsers.js';
import { occupyPort } from './support/occupyPort.js';
import { startTestStack } from './support/startTestStack.js';

const fetchJson = async (stack, path) => (await fetch(`${stack.previewUrl}${path}`)).json();

const fetchSeasons = async (stack) =>
  (await fetchJson(stack, '/api/seasons')).map(({ season }) => season);

const toProxiedServer = ({ previewUrl, getLastCode }) => ({
  url: `${previewUrl}/api`,
  getLastCode,
});

describe('a running stack', () => {
  let sampleStack;
  let recordStack;

  before(async () => {
    sampleStack = await startTestStack({
      now: Date.parse('2027-01-02T12:00:00+09:00'),
      accounts: TEST_ACCOUNTS,
    });
    recordStack = await startTestStack({ fixtures: [buildFixture({ date: '2024-01-06' })] });
  });

  after(() => Promise.all([sampleStack?.stop(), recordStack?.stop()]));

  test('serves three sample seasons under the origin of the preview', async () => {
    assert.deepEqual(await fetchSeasons(sampleStack), ['2026-27', '2025-26', '2024-25']);
  });

  test('adds no sample season to given records', async () => {
    assert.deepEqual(await fetchSeasons(recordStack), ['2023-24']);
  });

  test('does not announce given records as sample data', async () => {
    assert.equal((await fetchJson(recordStack, '/config.json')).isSampleData, false);
  });

  test('gives each database its own browser storage', async () => {
    const sampleConfig = await fetchJson(sampleStack, '/config.json');
    const recordConfig = await fetchJson(recordStack, '/config.json');

    assert.notEqual(sampleConfig.storageName, recordConfig.storageName);
  });

  test('signs a test account in by its mailed code, with its friends', async () => {
    const server = toProxiedServer(sampleStack);
    const user = await signInUser(server, 'rookie@example.com');

    assert.deepEqual(await getRankingNicknames(server, user), [
      '승리요정',
      '삼점슛',
      'Courtside',
      '버저비터',
      '치킨한입',
      '새내기',
    ]);
  });

  test('shows each mail at /mail', async () => {
    await requestCode(toProxiedServer(sampleStack), 'mina@example.com');
    const inbox = await (await fetch(`${sampleStack.previewUrl}/mail`)).text();

    assert.ok(inbox.includes(sampleStack.getLastCode('mina@example.com')));
  });

  test('creates invite links that open the preview', async () => {
    const server = toProxiedServer(sampleStack);
    const user = await signInUser(server, 'veteran@example.com');
    const { body } = await sendRequest(server, 'POST /invites', { user, body: {} });
    const response = await fetch(body.url, { redirect: 'manual' });

    assert.equal(response.headers.get('location'), `/#/invite/${body.token}`);
  });

  test('forwards the socket', async (t) => {
    const server = toProxiedServer(recordStack);
    const user = await signInUser(server, 'mina@example.com');
    const client = await connectSocket(t, server, user);
    await watchFixture(server, user, '20240106-jkj-samsung');

    assert.deepEqual(await client.collectEvents(), ['scoreUpdated final 100-64']);
  });

  test('refuses the socket in offline mode', async (t) => {
    const server = toProxiedServer(recordStack);
    const user = await signInUser(server, 'joon@example.com');
    const { offlineCookie } = await fetchJson(recordStack, '/config.json');

    await assert.rejects(connectSocket(t, server, user, { cookie: offlineCookie }), {
      message: 'websocket error',
    });
  });
});

for (const variableName of ['PORT', 'PREVIEW_PORT']) {
  test(`a ${variableName} in use is refused by name`, async (t) => {
    const port = await occupyPort(t);

    await assert.rejects(startTestStack({ fixtures: [buildFixture()] }, { [variableName]: port }), {
      message: `Cannot listen on port ${port} (EADDRINUSE): set ${variableName} to a free port`,
    });
  });
}
