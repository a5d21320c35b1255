import { toComparisonKey } from '@buzzerlog/common/text';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getOpponent } from '../fixture/seasonTeams';
import { selectAttendances } from './attendanceSelectors';
import { selectTagsByKind } from './attendanceSlice';
import { getTagNames } from './tags';

// Stored text is already normalized, so lower-casing makes it a comparison key.
const buildSearchText = (attendance, tagsByKind) => {
  const { name, nameKo, shortName, shortNameKo } = getOpponent(
    attendance.fixture,
    attendance.cheeredTeamId,
  );
  return [
    name,
    nameKo,
    shortName,
    shortNameKo,
    ...getTagNames(attendance.companionIds, tagsByKind.companion),
    ...getTagNames(attendance.foodIds, tagsByKind.food),
    attendance.memo,
  ]
    .join('\n')
    .toLowerCase();
};

const selectSearchEntries = createSelector(
  [selectAttendances, selectTagsByKind],
  (attendances, tagsByKind) =>
    attendances.map((attendance) => ({
      attendance,
      text: buildSearchText(attendance, tagsByKind),
    })),
);

const selectMatchingAttendances = createSelector(
  [selectSearchEntries, (state, query) => query],
  (searchEntries, query) => {
    let matches = searchEntries;
    for (const word of toComparisonKey(query).split(/\s+/)) {
      matches = matches.filter(({ text }) => text.includes(word));
    }
    return matches.map(({ attendance }) => attendance);
  },
  // The default cache would keep a result for every query ever typed.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** The records whose opponent, companions, foods or memo contain every word of `query`. */
export const selectSearchResults = (state, query) =>
  query === '' ? selectAttendances(state) : selectMatchingAttendances(state, query);
