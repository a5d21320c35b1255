import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { importFixtureRows } from '../../../../../server/src/features/fixtureImport/importFixtures.js';
import { buildFixture } from '../../../../fakeServer/buildFixture.js';
import { buildLeagueRow, SCHEDULED_FIELDS } from '../../../support/buildLeagueRow.js';
import {
  createTestDatabase,
  deleteFixtures,
  selectFixtures,
  selectStatusById,
} from '../../../support/testDatabase.js';

// One final on 2027-01-10, then nine scheduled games through 2027-01-19.
const SEASON_ROWS = Array.from({ length: 10 }, (_, index) =>
  buildFixture({ date: `2027-01-1${index}`, status: index === 0 ? 'final' : 'scheduled' }),
);

const { database } = await createTestDatabase();
beforeEach(() => deleteFixtures(database));

const importRows = (rows, options) => importFixtureRows(database, rows, options);

const buildScheduledRow = (gameDate, overrides) =>
  buildLeagueRow({ ...SCHEDULED_FIELDS, gameDate, ...overrides });

const selectPostponedDates = async () =>
  (await selectFixtures(database))
    .filter(({ status }) => status === 'postponed')
    .map(({ date }) => date);

test('a gmkey on a new date creates a fixture and postpones the earlier one', async () => {
  await importRows([buildScheduledRow('20270110')]);
  await importRows([buildScheduledRow('20270220')]);
  assert.deepEqual(await selectStatusById(database), {
    '20270110-jkj-samsung': 'postponed',
    '20270220-jkj-samsung': 'scheduled',
  });
});

test('the earlier fixture stays if the same input still lists it', async () => {
  await importRows([buildScheduledRow('20270110')]);
  await importRows([buildScheduledRow('20270220'), buildScheduledRow('20270110', { gmkey: 'N2' })]);
  assert.deepEqual(await selectPostponedDates(), []);
});

test('a game that returns to its first date postpones the second date', async () => {
  for (const gameDate of ['20270110', '20270220', '20270110']) {
    await importRows([buildScheduledRow(gameDate)]);
  }
  assert.deepEqual(await selectPostponedDates(), ['2027-02-20']);
});

test('a row in the Fixture shape keeps the stored gmkey', async () => {
  await importRows([buildScheduledRow('20270110')]);
  await importRows([buildFixture({ date: '2027-01-10', tipoff: '14:00', status: 'scheduled' })]);
  await importRows([buildScheduledRow('20270220')]);
  assert.deepEqual(await selectPostponedDates(), ['2027-01-10']);
});

test('a scheduled row with the gmkey of a final is skipped', async () => {
  await importRows([buildLeagueRow()]);
  await importRows([buildScheduledRow('20261201')]);
  assert.deepEqual(await selectStatusById(database), { '20261231-jkj-samsung': 'final' });
});

test('a final that the input renumbers releases its gmkey to a new game', async () => {
  await importRows([buildLeagueRow()]);
  const summary = await importRows([
    buildLeagueRow({ gmkey: 'N2' }),
    buildScheduledRow('20270220'),
  ]);
  assert.equal(summary.createdCount, 1);
});

test('force reschedules a final', async () => {
  await importRows([buildLeagueRow()]);
  await importRows([buildScheduledRow('20270220')], { force: true });
  assert.deepEqual(await selectPostponedDates(), ['2026-12-31']);
});

test('a postponed row applies to a live game', async () => {
  await importRows([buildFixture({ status: 'live' })]);
  await importRows([buildFixture({ status: 'postponed' })]);
  assert.deepEqual(await selectFixtures(database), [buildFixture({ status: 'postponed' })]);
});

for (const [title, rows, options, expectedDates] of [
  ['a missing game stays by default', SEASON_ROWS.slice(0, 9), {}, []],
  [
    '90% of a season postpones the missing game',
    SEASON_ROWS.slice(0, 9),
    { postponeMissing: true },
    ['2027-01-19'],
  ],
  [
    'allowIncomplete postpones nothing in an incomplete season',
    SEASON_ROWS.slice(0, 8),
    { postponeMissing: true, allowIncomplete: true },
    [],
  ],
  [
    'a season that the input omits stays as it is',
    [buildFixture({ date: '2025-10-18' })],
    { postponeMissing: true },
    [],
  ],
]) {
  test(title, async () => {
    await importRows(SEASON_ROWS);
    await importRows(rows, options);
    assert.deepEqual(await selectPostponedDates(), expectedDates);
  });
}

for (const [title, rows, expectedMessage] of [
  ['80% of a season', SEASON_ROWS.slice(0, 8), /2026-27: it lists 8 of 10 fixtures/],
  [
    'input without a stored final',
    SEASON_ROWS.slice(1),
    /lacks the final game 20270110-jkj-samsung/,
  ],
  ['empty input', [], /lists no league game/],
]) {
  test(`postponeMissing refuses ${title}`, async () => {
    await importRows(SEASON_ROWS);
    await assert.rejects(importRows(rows, { postponeMissing: true }), expectedMessage);
  });
}

test('postponeMissing leaves a missing live game live', async () => {
  await importRows([...SEASON_ROWS, buildFixture({ status: 'live' })]);
  await importRows(SEASON_ROWS, { postponeMissing: true });
  assert.equal((await selectStatusById(database))['20261231-jkj-samsung'], 'live');
});

test('a missing fixture that reappears is scheduled again', async () => {
  await importRows(SEASON_ROWS);
  await importRows(SEASON_ROWS.slice(0, 9), { postponeMissing: true });
  await importRows(SEASON_ROWS);
  assert.equal((await selectStatusById(database))['20270119-jkj-samsung'], 'scheduled');
});
