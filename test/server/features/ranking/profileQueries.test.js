import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  selectRankingProfiles,
  upsertProfiles,
} from '../../../../server/src/features/ranking/profileQueries.js';
import { createTestDatabase, hasBlockedQuery } from '../../support/testDatabase.js';
import { createRankedUser, createUser } from '../../support/testUsers.js';
import { waitUntil } from '../../support/waitUntil.js';

const { database } = await createTestDatabase();

const buildProfile = ({ userId }, nickname = 'Mina') => ({ userId, nickname, wins: 3, losses: 2 });

const selectNicknames = async (...users) => {
  const rankings = await selectRankingProfiles(
    database,
    users.map(({ userId }) => userId),
  );
  return rankings.map((profiles) => profiles.map(({ nickname }) => nickname));
};

test('each user of a batch gets their own ranking', async () => {
  const mina = await createRankedUser(database, { nickname: 'Mina' });
  const hana = await createRankedUser(database, { nickname: 'Hana' });
  const unrankedUser = await createUser(database);
  assert.deepEqual(await selectNicknames(hana, unrankedUser, mina, hana), [
    ['Hana'],
    [],
    ['Mina'],
    ['Hana'],
  ]);
});

test("of one user's two profiles in a batch, the last is stored", async () => {
  const user = await createUser(database);
  await upsertProfiles(database, [buildProfile(user, 'First'), buildProfile(user, 'Second')]);
  assert.deepEqual(await selectNicknames(user), [['Second']]);
});

for (const nickname of ['NULL', '{"a",\\b}']) {
  test(`the nickname ${nickname} stays text in an array parameter`, async () => {
    const user = await createRankedUser(database, { nickname });
    assert.deepEqual(await selectNicknames(user), [[nickname]]);
  });
}

test('an unknown user does not fail the rest of a batch', async () => {
  const profiles = [
    buildProfile({ userId: randomUUID() }),
    buildProfile(await createUser(database)),
  ];
  assert.deepEqual(await upsertProfiles(database, profiles), [false, true]);
});

test('a user who is deleted during a batch does not fail the rest of it', async () => {
  const users = [await createUser(database), await createUser(database)];
  let pendingResults;
  await database.runTransaction(async (transaction) => {
    await transaction.query('DELETE FROM users WHERE id = $1', [users[0].userId]);
    pendingResults = upsertProfiles(
      database,
      users.map((user) => buildProfile(user)),
    );
    await waitUntil(() => hasBlockedQuery(database));
  });
  assert.deepEqual(await pendingResults, [false, true]);
});

test('simultaneous batches in opposite order do not deadlock', async () => {
  const users = await Promise.all(Array.from({ length: 100 }, () => createUser(database)));
  const profiles = users.map((user) => buildProfile(user));
  const batches = Array.from({ length: 10 }, () => [profiles, profiles.toReversed()]).flat();
  await assert.doesNotReject(Promise.all(batches.map((batch) => upsertProfiles(database, batch))));
});
