import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTokenAuthenticator } from '../../../../server/src/features/auth/createTokenAuthenticator.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { createUser } from '../../support/testUsers.js';

const { database } = await createTestDatabase();
const authenticateToken = createTokenAuthenticator(database);
const mina = await createUser(database);
const hana = await createUser(database);

test('simultaneous checks each get the user of their own token', async () => {
  const tokens = [hana.token, 'unknown', mina.token, hana.token];
  assert.deepEqual(await Promise.all(tokens.map(authenticateToken)), [
    hana.userId,
    null,
    mina.userId,
    hana.userId,
  ]);
});

test('simultaneous checks share one query', async (context) => {
  const queryMock = context.mock.method(database, 'query');
  await Promise.all([mina.token, hana.token].map(authenticateToken));
  assert.equal(queryMock.mock.callCount(), 1);
});
