import { createSelector } from '@reduxjs/toolkit';
import { selectAttendances } from '../attendance/attendanceSelectors';
import { selectMyTeamFixtures } from '../fixture/fixtureSelectors';
import { getOpponent } from '../fixture/seasonTeams';
import { selectMyTeamId } from '../settings/settingsSlice';
import { getMonth } from './calendarMonth';

const selectMonthArgument = (state, month) => month;

export const selectMonthAttendances = createSelector(
  [selectAttendances, selectMonthArgument],
  (attendances, month) => attendances.filter(({ fixture }) => getMonth(fixture.date) === month),
);

/** Maps each date of `month` to `{ fixture, opponent, attendance }`: a record, or else my team's game. */
export const selectCalendarEntries = createSelector(
  [selectMonthAttendances, selectMyTeamFixtures, selectMyTeamId, selectMonthArgument],
  (attendances, myTeamFixtures, myTeamId, month) => {
    const entriesByDate = {};
    for (const fixture of myTeamFixtures.filter(({ date }) => getMonth(date) === month)) {
      entriesByDate[fixture.date] = { fixture, opponent: getOpponent(fixture, myTeamId) };
    }
    for (const attendance of attendances) {
      const { fixture, cheeredTeamId } = attendance;
      entriesByDate[fixture.date] = {
        fixture,
        opponent: getOpponent(fixture, cheeredTeamId),
        attendance,
      };
    }
    return entriesByDate;
  },
);
