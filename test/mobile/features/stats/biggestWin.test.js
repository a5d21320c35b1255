import { findBiggestWin } from '../../../../mobile/src/features/stats/biggestWin';
import { buildFixture, buildStoredAttendance } from '../../support/testData';
import { buildResultHistory } from './support/statsTestData';

test('the biggest win has the largest margin, at home or away', () => {
  const attendances = [
    buildFixture({ homeScore: 110, awayScore: 100 }),
    buildFixture({ homeTeamId: 'db', awayTeamId: 'jkj', homeScore: 60, awayScore: 80 }),
    buildFixture({ homeScore: 50, awayScore: 90 }),
  ].map((fixture) => buildStoredAttendance(fixture));

  expect(findBiggestWin(attendances).fixtureId).toBe('20261231-db-jkj');
});

test('equal margins go to the most recent win', () => {
  expect(findBiggestWin(buildResultHistory('WW').reverse()).fixture.date).toBe('2026-11-02');
});

test('a history of losses has no biggest win', () => {
  expect(findBiggestWin(buildResultHistory('LL'))).toBeUndefined();
});
