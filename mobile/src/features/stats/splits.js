import { getOpponentId } from '@buzzerlog/common/gameResult';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { calculateSplit, compareSplitRows } from './totals';

const SIDES = ['home', 'away'];

const getSide = ({ fixture, cheeredTeamId }) =>
  fixture.homeTeamId === cheeredTeamId ? 'home' : 'away';

/**
 * Returns the rows of each split in display order. Every game is in exactly one row of each split.
 * `attendances` are the counted records, newest first.
 */
export const calculateSplits = (attendances) => {
  const splitByKey = (getKey) => calculateSplit(attendances, (attendance) => [getKey(attendance)]);
  return {
    side: splitByKey(getSide).sort(
      (first, second) => SIDES.indexOf(first.key) - SIDES.indexOf(second.key),
    ),
    opponent: splitByKey(({ fixture, cheeredTeamId }) =>
      getOpponentId(fixture, cheeredTeamId),
    ).sort(compareSplitRows),
    arena: splitByKey(({ fixture }) => fixture.arenaId).sort(compareSplitRows),
    weekday: splitByKey(({ fixture }) => getISODay(parseISO(fixture.date))).sort(
      (first, second) => first.key - second.key,
    ),
  };
};
