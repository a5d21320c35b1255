import {
  getGameResult,
  getOpponentId,
  getScoreMargin,
  isTeamPlaying,
} from '@buzzerlog/common/gameResult';
import fc from 'fast-check';
import { assertProperty } from './support/assertProperty';

const FIXTURE = {
  homeTeamId: 'sk',
  awayTeamId: 'kcc',
  homeScore: 81,
  awayScore: 76,
  status: 'final',
};

test.each([
  ['sk', true],
  ['kcc', true],
  ['lg', false],
])('isTeamPlaying of %s in a game of sk and kcc is %s', (teamId, expected) => {
  expect(isTeamPlaying(FIXTURE, teamId)).toBe(expected);
});

test.each([
  ['sk', 'kcc'],
  ['kcc', 'sk'],
])('getOpponentId of %s is %s', (teamId, expectedId) => {
  expect(getOpponentId(FIXTURE, teamId)).toBe(expectedId);
});

test.each([
  ['sk', 5],
  ['kcc', -5],
])('getScoreMargin of %s at 81-76 is %i', (teamId, expectedMargin) => {
  expect(getScoreMargin(FIXTURE, teamId)).toBe(expectedMargin);
});

test.each([
  ['sk', 'win'],
  ['kcc', 'loss'],
])('getGameResult of %s in an 81-76 final is %s', (teamId, expectedResult) => {
  expect(getGameResult(FIXTURE, teamId)).toBe(expectedResult);
});

test.each([
  ['scheduled', 'pending'],
  ['live', 'pending'],
  ['postponed', 'void'],
])('getGameResult of a %s game is %s regardless of the score', (status, expectedResult) => {
  expect(getGameResult({ ...FIXTURE, status }, 'sk')).toBe(expectedResult);
});

test('a final has one winner and one loser', () => {
  const scoresArbitrary = fc.uniqueArray(fc.nat(150), { minLength: 2, maxLength: 2 });
  assertProperty(scoresArbitrary, ([homeScore, awayScore]) => {
    const fixture = { ...FIXTURE, homeScore, awayScore };
    const results = [getGameResult(fixture, 'sk'), getGameResult(fixture, 'kcc')];
    expect(results.sort()).toEqual(['loss', 'win']);
  });
});
