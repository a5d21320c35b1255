import { addDays } from '@buzzerlog/common/kstDate';
import { buildAttendance } from '../../../mobile/src/features/attendance/attendanceModel';
import { attachSeasonTeams } from '../../../mobile/src/features/fixture/seasonTeams';
import { TEAMS } from '../../../server/src/features/team/teams';
import { buildFixture } from '../../fakeServer/buildFixture';

export { buildFixture };

/** Overrides that turn `buildFixture`'s home win into a home loss. */
export const HOME_LOSS = { homeScore: 70, awayScore: 80 };

export const attachTeams = (fixture) =>
  attachSeasonTeams({ season: fixture.season, fixtures: [fixture] }, TEAMS)[0];

/** A stored record of `fixture`, cheering for jkj. In test data a tag's id is also its name. */
export const buildStoredAttendance = (fixture = buildFixture(), overrides = {}) => ({
  ...buildAttendance({
    fixture: attachTeams(fixture),
    cheeredTeamId: 'jkj',
    createdAt: '2027-01-01T00:00:00.000Z',
  }),
  ...overrides,
});

/** One jkj home game a day from `firstDate`. Each game is `{ result, arenaId, ...overrides }`. */
export const buildAttendanceHistory = (games, firstDate = '2026-11-01') =>
  games.map(({ result, arenaId, ...overrides }, index) => {
    const fixture = buildFixture({
      date: addDays(firstDate, index),
      ...(arenaId && { arenaId }),
      ...(result === 'loss' && HOME_LOSS),
    });
    return buildStoredAttendance(fixture, overrides);
  });

/** The `details` argument of `saveAttendance`. */
export const buildAttendanceDetails = (overrides) => ({
  cheeredTeamId: 'jkj',
  companionNames: [],
  foodNames: [],
  photoFilePath: null,
  seat: '',
  memo: '',
  ...overrides,
});
