import { createSelector } from '@reduxjs/toolkit';
import { compareStrings, groupByKeys } from '../../utils/collections';
import { selectAttendance, selectAttendancesById, selectTagsByKind } from './attendanceSlice';
import { getTagNames, TAG_ID_FIELDS } from './tags';

// Every `tipoff` has the offset +09:00, so string order is time order.
const compareNewestFirst = (first, second) =>
  compareStrings(second.fixture.tipoff, first.fixture.tipoff) ||
  compareStrings(second.fixtureId, first.fixtureId);

/** Every record, newest first by tip-off. */
export const selectAttendances = createSelector([selectAttendancesById], (attendancesById) =>
  Object.values(attendancesById).sort(compareNewestFirst),
);

export const selectAttendancesByFixtureId = createSelector(
  [selectAttendances],
  (attendances) => new Map(attendances.map((attendance) => [attendance.fixtureId, attendance])),
);

/** The seasons that have a record, newest first. */
export const selectAttendedSeasons = createSelector([selectAttendances], (attendances) => [
  ...new Set(attendances.map(({ fixture }) => fixture.season)),
]);

/** The newest logged fixture at each arena, which carries the arena's id and names. */
export const selectArenaFixtures = createSelector([selectAttendances], (attendances) =>
  [...groupByKeys(attendances, ({ fixture }) => [fixture.arenaId]).values()].map(
    ([attendance]) => attendance.fixture,
  ),
);

/** The seat of the newest record at `arenaId` that has one. */
export const selectLatestSeat = (state, arenaId) =>
  selectAttendances(state).find(({ fixture, seat }) => fixture.arenaId === arenaId && seat !== '')
    ?.seat;

/** The tags of `kind` with their `useCount`, most used first. */
export const selectTagsByUse = createSelector(
  [selectAttendances, selectTagsByKind, (state, kind) => kind],
  (attendances, tagsByKind, kind) => {
    const groups = groupByKeys(attendances, (attendance) => attendance[TAG_ID_FIELDS[kind]]);
    return Object.values(tagsByKind[kind])
      .map((tag) => ({ ...tag, useCount: groups.get(tag.id)?.length ?? 0 }))
      .sort(
        (first, second) =>
          second.useCount - first.useCount || compareStrings(first.name, second.name),
      );
  },
);

/** A record with what its ticket prints: `number`, `companionNames` and `foodNames`. */
export const selectTicket = createSelector(
  [selectAttendance, selectAttendances, selectTagsByKind],
  (attendance, attendances, tagsByKind) =>
    attendance && {
      ...attendance,
      number: attendances.length - attendances.indexOf(attendance),
      companionNames: getTagNames(attendance.companionIds, tagsByKind.companion),
      foodNames: getTagNames(attendance.foodIds, tagsByKind.food),
    },
);
