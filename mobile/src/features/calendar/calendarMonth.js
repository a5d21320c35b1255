// A "month" is a `YYYY-MM` string.

import { addDays } from '@buzzerlog/common/kstDate';
import { splitIntoBatches } from '../../utils/collections';

const DAYS_PER_WEEK = 7;
const MAX_WEEK_COUNT = 6;

export const getMonth = (date) => date.slice(0, 7);

export const getFirstDate = (month) => `${month}-01`;

export const getPreviousMonth = (month) => getMonth(addDays(getFirstDate(month), -1));

export const getNextMonth = (month) => getMonth(addDays(getFirstDate(month), 31));

/** Returns the Sunday-to-Saturday weeks that overlap `month`, each as seven dates. */
export const listWeeks = (month) => {
  const firstDate = getFirstDate(month);
  // A date-only string is parsed as UTC midnight.
  const leadingDayCount = new Date(firstDate).getUTCDay();
  const dates = Array.from({ length: MAX_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(firstDate, index - leadingDayCount),
  );
  return splitIntoBatches(dates, DAYS_PER_WEEK).filter(([sunday]) => getMonth(sunday) <= month);
};
