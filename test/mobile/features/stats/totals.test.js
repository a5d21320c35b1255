import fc from 'fast-check';
import {
  calculateTotals,
  filterCountedAttendances,
} from '../../../../mobile/src/features/stats/totals';
import {
  buildAttendanceHistory,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';

test('undecided games and games cheering for another team never change the totals', () => {
  const countedAttendances = buildAttendanceHistory([
    { result: 'win' },
    { result: 'win' },
    { result: 'loss' },
  ]);
  const uncountedAttendance = fc.constantFrom(
    buildStoredAttendance(buildFixture({ status: 'scheduled' })),
    buildStoredAttendance(buildFixture({ status: 'live' })),
    buildStoredAttendance(buildFixture({ status: 'postponed' })),
    buildStoredAttendance(buildFixture(), { cheeredTeamId: 'samsung' }),
  );

  fc.assert(
    fc.property(fc.array(uncountedAttendance), (uncountedAttendances) => {
      const attendances = [...uncountedAttendances, ...countedAttendances];
      expect(calculateTotals(filterCountedAttendances(attendances, 'jkj'))).toEqual({
        wins: 2,
        losses: 1,
      });
    }),
    { seed: 20270108 },
  );
});
