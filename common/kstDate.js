// Calendar days are Korea Standard Time (UTC+9, no daylight saving) on every device and server.
// A "date" is a `YYYY-MM-DD` string; a "timestamp" is milliseconds since the Unix epoch.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const KST_OFFSET_MS = 9 * HOUR_MS;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns `YYYY-MM-DDTHH:mm:ss+09:00`. */
export const toKstDateTime = (timestamp) =>
  `${new Date(timestamp + KST_OFFSET_MS).toISOString().slice(0, 19)}+09:00`;

export const toKstDate = (timestamp) => toKstDateTime(timestamp).slice(0, 10);

/** Returns `HH:mm`. */
export const toKstTime = (timestamp) => toKstDateTime(timestamp).slice(11, 16);

/** Returns the timestamp of 00:00 KST on `date`. */
export const getKstDayStart = (date) => Date.parse(`${date}T00:00:00+09:00`);

export const addDays = (date, dayCount) => toKstDate(getKstDayStart(date) + dayCount * DAY_MS);

export const countDaysBetween = (startDate, endDate) =>
  (getKstDayStart(endDate) - getKstDayStart(startDate)) / DAY_MS;

export const isValidDate = (date) => {
  if (typeof date !== 'string' || !DATE_PATTERN.test(date)) {
    return false;
  }
  // The day differs for a date that is invalid or rolls over, such as 2027-02-30.
  return new Date(date).getUTCDate() === Number(date.slice(8));
};
