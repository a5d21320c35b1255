import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankProfiles } from '../../../../server/src/features/ranking/rankProfiles.js';

/** Ranks totals such as `3-2`, and returns rows such as `1: 3-2`. */
const rankTotals = (...totals) => {
  const profiles = totals.map((text, index) => {
    const [wins, losses] = text.split('-').map(Number);
    return { userId: String(index), wins, losses };
  });
  return rankProfiles(profiles).map(({ rank, wins, losses }) => `${rank}: ${wins}-${losses}`);
};

test('equal rates share a rank, with more games first', () => {
  assert.deepEqual(rankTotals('1-1', '3-2', '6-4'), ['1: 6-4', '1: 3-2', '3: 1-1']);
});

test('rates that round to the same percentage have different ranks', () => {
  assert.deepEqual(rankTotals('2-1', '667-333'), ['1: 667-333', '2: 2-1']);
});

test('0-0 is last and has no rank', () => {
  assert.deepEqual(rankTotals('0-0', '0-5'), ['1: 0-5', 'null: 0-0']);
});
