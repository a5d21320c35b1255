import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  generateDaySnapshots,
  readDaySnapshots,
  SNAPSHOT_FIXTURE_ID,
} from '../../support/daySnapshots.js';
import { KBL_TEST_OPTIONS } from '../../support/kblRecords.js';
import { connectSocket, watchFixture } from '../../support/socketClient.js';
import { startFeedCluster } from '../../support/startFeedCluster.js';
import { createTestDatabase, deleteFixtures } from '../../support/testDatabase.js';
import { createUser } from '../../support/testUsers.js';

const { database, databaseUrl } = await createTestDatabase();

for (const [source, loadSnapshots, testOptions] of [
  ["the league's", readDaySnapshots, KBL_TEST_OPTIONS],
  ['generated', generateDaySnapshots, {}],
]) {
  test(
    `each score of ${source} snapshots reaches a second process`,
    testOptions,
    async (context) => {
      await deleteFixtures(database);
      const [firstSnapshot, ...laterSnapshots] = loadSnapshots();
      const { server, serveFeed } = await startFeedCluster(context, { database, databaseUrl });
      const user = await createUser(database);
      const client = await connectSocket(context, server, user);

      await serveFeed(firstSnapshot);
      await watchFixture(server, user, SNAPSHOT_FIXTURE_ID);
      for (const snapshot of laterSnapshots) {
        await serveFeed(snapshot);
      }

      assert.deepEqual(await client.collectEvents(), [
        'scoreUpdated live 44-61',
        'scoreUpdated live 52-72',
        'scoreUpdated final 87-97',
      ]);
    },
  );
}
