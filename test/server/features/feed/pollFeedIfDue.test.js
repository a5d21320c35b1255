import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { pollFeedIfDue } from '../../../../server/src/features/feed/pollFeedIfDue.js';
import { importFixtureRows } from '../../../../server/src/features/fixtureImport/importFixtures.js';
import { buildFixture } from '../../../fakeServer/buildFixture.js';
import { buildGameStates } from '../../support/buildGameStates.js';
import { buildLeagueRow } from '../../support/buildLeagueRow.js';
import { formatCsvLines } from '../../support/recordFiles.js';
import { startFeedServer } from '../../support/startFeedServer.js';
import {
  advanceDatabaseTime,
  createTestDatabase,
  deleteFixtures,
  selectStatusById,
} from '../../support/testDatabase.js';

const FIXTURE_ID = '20261231-jkj-samsung';
const FINAL_JSON = JSON.stringify([buildLeagueRow()]);

const { database } = await createTestDatabase();
let feed;
let warnings;

beforeEach(async (context) => {
  feed = await startFeedServer(context);
  warnings = [];
  await deleteFixtures(database);
  await importFixtureRows(database, [buildFixture({ status: 'scheduled' })]);
  await database.query("UPDATE feed_state SET polled_at = '-infinity', failure_count = 0");
});

const pollFeed = (options) =>
  pollFeedIfDue(database, {
    feedUrl: feed.url,
    logger: { warn: (details) => warnings.push(details.reason ?? details.err.name) },
    ...options,
  });

/** Polls at once and after each of `intervals`, and returns the feed's request count. */
const countRequestsAfter = async (...intervals) => {
  await pollFeed();
  for (const interval of intervals) {
    await advanceDatabaseTime(database, interval);
    await pollFeed();
  }
  return feed.getRequestCount();
};

for (const [format, body, headers] of [
  ['league rows', FINAL_JSON],
  ['Fixture rows', JSON.stringify([buildFixture()])],
  ['CSV', formatCsvLines([buildLeagueRow()]).join('\n'), { 'content-type': 'text/csv' }],
]) {
  test(`a feed of ${format} is imported`, async () => {
    feed.setResponse(body, { headers });
    await pollFeed();
    assert.deepEqual(await selectStatusById(database), { [FIXTURE_ID]: 'final' });
  });
}

for (const [description, expectedWarning, body, options] of [
  ['status 500', /status must be 200, received 500/, FINAL_JSON, { status: 500 }],
  ['an empty body', /not valid JSON/, ''],
  ['an empty list', /^$/, '[]'],
  ['an HTML page', /not valid JSON/, '<html></html>'],
  ['truncated JSON', /not valid JSON/, FINAL_JSON.slice(0, -1)],
  [
    'one invalid row',
    /row 2: tcodeH/,
    JSON.stringify([buildLeagueRow(), buildLeagueRow({ tcodeH: '99' })]),
  ],
  [
    'over 5 MB after decompression',
    /at most 5242880 bytes/,
    gzipSync(FINAL_JSON.padEnd(6_000_000)),
    { headers: { 'content-encoding': 'gzip' } },
  ],
]) {
  test(`a response with ${description} changes nothing`, async () => {
    feed.setResponse(body, options);
    await pollFeed();
    assert.deepEqual(await selectStatusById(database), { [FIXTURE_ID]: 'scheduled' });
    assert.match(warnings.join(), expectedWarning);
  });
}

test('a body that stalls times out', async () => {
  feed.stall();
  await pollFeed({ timeoutMs: 100 });
  assert.deepEqual(warnings, ['TimeoutError']);
});

test('a complete season postpones the game that it omits', async () => {
  const rows = Array.from({ length: 9 }, (_, index) => buildFixture({ date: `2026-11-1${index}` }));
  await importFixtureRows(database, rows);
  feed.setResponse(JSON.stringify(rows));
  await pollFeed();
  assert.equal((await selectStatusById(database))[FIXTURE_ID], 'postponed');
});

test('a feed of one day postpones nothing', async () => {
  feed.setResponse(JSON.stringify([buildFixture({ date: '2026-11-10' })]));
  await pollFeed();
  assert.deepEqual(await selectStatusById(database), {
    '20261110-jkj-samsung': 'final',
    [FIXTURE_ID]: 'scheduled',
  });
});

test('of 10 simultaneous pollers, one requests the feed', async () => {
  await Promise.all(Array.from({ length: 10 }, () => pollFeed()));
  assert.equal(feed.getRequestCount(), 1);
});

test('between games the feed is polled hourly', async () => {
  assert.equal(await countRequestsAfter('30 minutes', '20 minutes', '10 minutes'), 2);
});

for (const [description, fixture, expectedCount] of [
  ['a live game', buildGameStates().live, 2],
  ['a tip-off in 12 minutes', buildGameStates({ hoursSinceTipoff: -0.2 }).scheduled, 2],
  ['a late tip-off', buildGameStates().scheduled, 2],
  ['a tip-off in 1 hour', buildGameStates({ hoursSinceTipoff: -1 }).scheduled, 1],
  ['a game that has ended', buildGameStates().final, 1],
]) {
  test(`with ${description}, the request count after 15 s is ${expectedCount}`, async () => {
    await importFixtureRows(database, [fixture]);
    assert.equal(await countRequestsAfter('15 seconds'), expectedCount);
  });
}

test('a failing feed is retried after 30 s, and not 30 s after that', async () => {
  feed.setResponse('', { status: 503 });
  assert.equal(await countRequestsAfter('30 seconds', '30 seconds'), 2);
});
