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

const selectSearchTexts = createSelector(
  [selectAttendances, selectTagsByKind],
  (attendances, tagsByKind) =>
    attendances.map((attendance) => buildSearchText(attendance, tagsByKind)),
);

const selectMatchingAttendances = createSelector(
  [selectAttendances, selectSearchTexts, (state, query) => query],
  (attendances, searchTexts, query) => {
    const words = toComparisonKey(query).split(/\s+/);
    return attendances.filter((_, index) =>
      words.every((word) => searchTexts[index].includes(word)),
    );
  },
  // The default cache would keep a result for every query ever typed.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** The records whose opponent, companions, foods or memo contain every word of `query`. */
export const selectSearchResults = (state, query) =>
  query === '' ? selectAttendances(state) : selectMatchingAttendances(state, query);
