import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOutcomes, sendRequest } from '../support/sendRequest.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/testUsers.js';

const FIRST_CLIENT = { headers: { 'x-forwarded-for': '192.0.2.1' } };
const SECOND_CLIENT = { headers: { 'x-forwarded-for': '192.0.2.2' } };

const { database, databaseUrl } = await createTestDatabase();

/** Starts a server and sends it the 1,200 requests that one client may send in a minute. */
const startServerAtLimit = async (context, { environment, route = 'POST /usage', user } = {}) => {
  // The window of the limit stays open, however slowly the test runs.
  context.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const server = await startTestServer(context, databaseUrl, environment);
  const responses = [];
  while (responses.length < 1200) {
    responses.push(await sendRequest(server, route, { ...FIRST_CLIENT, user }));
  }
  assert.deepEqual(countOutcomes(responses), { '400 VALIDATION_FAILED': 1200 });
  return server;
};

const getInviteOutcome = async (server, client) =>
  (await sendRequest(server, 'GET /invites/abc', client)).outcome;

test('without TRUST_PROXY, X-Forwarded-For does not evade the limit', async (context) => {
  const server = await startServerAtLimit(context);
  assert.equal(await getInviteOutcome(server, SECOND_CLIENT), '429 RATE_LIMITED');
});

test('with TRUST_PROXY, each forwarded address has its own limit', async (context) => {
  const server = await startServerAtLimit(context, { environment: { TRUST_PROXY: 'loopback' } });
  assert.equal(await getInviteOutcome(server, FIRST_CLIENT), '429 RATE_LIMITED');
  assert.equal(await getInviteOutcome(server, SECOND_CLIENT), '404 INVITE_NOT_FOUND');
});

test('a limited address still gets fixtures', async (context) => {
  const server = await startServerAtLimit(context);
  assert.equal((await sendRequest(server, 'GET /fixtures?season=2026-27')).outcome, '200');
});

test('a signed-in user is not counted by address where the token is optional', async (context) => {
  const server = await startServerAtLimit(context);
  const user = await createUser(database);
  assert.equal(await getInviteOutcome(server, { user }), '404 INVITE_NOT_FOUND');
});

test('a signed-in user has a limit', async (context) => {
  const user = await createUser(database);
  const server = await startServerAtLimit(context, { route: 'PUT /profile', user });
  assert.equal((await sendRequest(server, 'GET /account', { user })).outcome, '429 RATE_LIMITED');
});

test('the invite page explains the limit', async (context) => {
  const { url } = await startServerAtLimit(context);
  assert.match(await (await fetch(`${url}/invite/abc?lang=en`)).text(), /Try again in a minute/);
});
