import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePollInterval } from '../../../../server/src/features/feed/calculatePollInterval.js';

for (const [isGameTime, failureCount, expectedSeconds] of [
  [true, 0, 15],
  [true, 1, 30],
  [true, 2, 60],
  [true, 9, 120],
  [false, 0, 3600],
  [false, 1, 30],
  [false, 5000, 3600],
]) {
  test(`the interval ${isGameTime ? 'around a game' : 'between games'} after ${failureCount} failures is ${expectedSeconds} s`, () => {
    assert.equal(calculatePollInterval({ isGameTime, failureCount }), expectedSeconds * 1000);
  });
}
