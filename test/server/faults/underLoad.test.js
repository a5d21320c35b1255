import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendRequest } from '../support/sendRequest.js';
import { spawnTestServer } from '../support/spawnTestServer.js';
import { startTcpProxy } from '../support/startTcpProxy.js';
import { countRows, createTestDatabase } from '../support/testDatabase.js';
import { deleteAccounts } from '../support/testUsers.js';
import { waitUntil } from '../support/waitUntil.js';
import { findLostWrites, listDistinctOutcomes, runWithWriteLoad } from '../support/writeLoad.js';

const { database, databaseUrl } = await createTestDatabase();

/** Runs the subtests that every fault must pass. The first of `servers` stays running. */
const testFault = async (context, { servers, applyFault, expectedFailure }) => {
  await deleteAccounts(database);
  const { responses, users } = await runWithWriteLoad({ database, servers }, applyFault);

  await context.test(`each request succeeds or gets ${expectedFailure} within 8 s`, () => {
    assert.deepEqual(listDistinctOutcomes(responses), ['201', expectedFailure]);
  });

  await context.test('every acknowledged write is stored', async () => {
    assert.deepEqual(await findLostWrites(database, responses), []);
  });

  await context.test('every user is still signed in', async () => {
    const accountResponses = await Promise.all(
      users.map((user) => sendRequest(servers[0], 'GET /account', { user })),
    );
    assert.deepEqual(listDistinctOutcomes(accountResponses), ['200']);
  });
  return responses;
};

const testProcessExit = async (context, signalName) => {
  const servers = await Promise.all([
    spawnTestServer(context, databaseUrl),
    spawnTestServer(context, databaseUrl),
  ]);
  return testFault(context, {
    servers,
    expectedFailure: 'network error',
    applyFault: async (hasOutcome) => {
      servers[1].child.kill(signalName);
      await servers[1].result;
      await waitUntil(() => hasOutcome('network error'));
    },
  });
};

for (const proxyMode of ['reset', 'stall']) {
  test(`service resumes after database connections ${proxyMode}`, async (context) => {
    const proxy = await startTcpProxy(context, databaseUrl);
    await testFault(context, {
      servers: [await spawnTestServer(context, proxy.url)],
      expectedFailure: '503 UNAVAILABLE',
      applyFault: async (hasOutcome) => {
        proxy.setMode(proxyMode);
        await waitUntil(() => hasOutcome('503 UNAVAILABLE'));
        proxy.forwardNewConnections();
      },
    });
  });
}

test('service resumes after PostgreSQL terminates its sessions', async (context) => {
  const backendDatabaseUrl = new URL(databaseUrl);
  backendDatabaseUrl.searchParams.set('application_name', 'backend');
  await testFault(context, {
    servers: [await spawnTestServer(context, backendDatabaseUrl.href)],
    expectedFailure: '503 UNAVAILABLE',
    applyFault: (hasOutcome) =>
      waitUntil(async () => {
        await database.query(
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND application_name = 'backend'`,
        );
        return hasOutcome('503 UNAVAILABLE');
      }),
  });
});

test('service continues after SIGKILL of one of two processes', async (context) => {
  await testProcessExit(context, 'SIGKILL');
});

test('service continues after SIGTERM of one of two processes', async (context) => {
  const responses = await testProcessExit(context, 'SIGTERM');

  await context.test('every stored write was acknowledged', async () => {
    const acknowledgedCount = responses.filter(({ outcome }) => outcome === '201').length;
    assert.equal(await countRows(database, 'invites'), acknowledgedCount);
  });
});
