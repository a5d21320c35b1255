import { addDays, isValidDate } from '@buzzerlog/common/kstDate';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

// Patterns and formats apply after normalizeDate has replaced each separator with one space.
const YEAR_FIRST_PATTERNS = [/^(\d{4})(\d{2})(\d{2})$/, /^(\d{4}) (\d{1,2}) (\d{1,2})$/];
const LOCALE_FORMATS = [
  'M d yyyy',
  'd M yyyy',
  'M d yy',
  'd M yy',
  'yy M d',
  'MMMM d yyyy',
  'd MMMM yyyy',
  'd MMMM yy',
];
// date-fns reads a two-digit year as the nearest one to this date: 2000 to 2099.
const REFERENCE_DATE = new Date(2050, 0, 1);
// A spreadsheet writes a date cell without a date format as the day count since this date.
const SERIAL_DATE_EPOCH = '1899-12-30';

const SERIAL_DATE_PATTERN = /^\d{5}$/;
const WEEKDAY_PATTERN = /\(\p{L}+\)|[월화수목금토일]요일|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/giu;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/gi;
const TIME_PATTERN =
  /(?:^|[T\s])(?<prefix>오전|오후)?\s?(?<hour>\d{1,2}):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d+)?)?\s?(?<suffix>[AP]M)?\s?(?<offset>Z|UTC|KST|[+-]\d{2}(?::?\d{2})?)?$/i;
const OFFSET_BY_ZONE_NAME = { Z: '+00:00', UTC: '+00:00', KST: '+09:00' };

const normalizeDate = (text) =>
  text
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/[\s\p{Pd}./,년월일]+/gu, ' ')
    .trim();

const isSupportedDate = (date) => isValidDate(date) && date.startsWith('20');

const parseWithFormat = (normalizedText, format) => {
  const parsedDate = parse(normalizedText, format, REFERENCE_DATE);
  return isValid(parsedDate) ? formatISO(parsedDate, { representation: 'date' }) : null;
};

const parseWithFormats = (normalizedText, formats) => [
  ...new Set(
    formats.map((format) => parseWithFormat(normalizedText, format)).filter(isSupportedDate),
  ),
];

const matchYearFirst = (normalizedText) =>
  YEAR_FIRST_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);

const toHourOfDay = (hour, meridiem) => {
  if (meridiem === undefined || hour > 12) {
    return hour;
  }
  return (hour % 12) + (/PM|오후/i.test(meridiem) ? 12 : 0);
};

const formatOffset = (offset) =>
  OFFSET_BY_ZONE_NAME[offset.toUpperCase()] ??
  `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : '00'}`;

/**
 * Splits `text` into `dateText`, which can be empty, and `time`: `HH:mm:ss+hh:mm`, or null if
 * there is none. A time without an offset is KST.
 */
export const splitDateTime = (text) => {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return { dateText: text, time: null };
  }
  const { prefix, hour, minute, second = '00', suffix, offset = 'KST' } = match.groups;
  const hourOfDay = String(toHourOfDay(Number(hour), prefix ?? suffix)).padStart(2, '0');
  return {
    dateText: text.slice(0, match.index),
    time: `${hourOfDay}:${minute}:${second}${formatOffset(offset)}`,
  };
};

/**
 * Returns a function from a date as spelled in a source to every `YYYY-MM-DD` that it can mean.
 * `sourceDateTexts` decide the order of day and month: next to 10/18/2025, 10/3/2025 is in October.
 */
export const createDateParser = (sourceDateTexts) => {
  const localeTexts = [...new Set(sourceDateTexts)]
    .map((text) => normalizeDate(splitDateTime(text).dateText))
    .filter((normalizedText) => normalizedText !== '' && !matchYearFirst(normalizedText));
  const sourceFormats = LOCALE_FORMATS.filter((format) =>
    localeTexts.every((normalizedText) => isSupportedDate(parseWithFormat(normalizedText, format))),
  );

  return (dateText) => {
    if (SERIAL_DATE_PATTERN.test(dateText)) {
      return [addDays(SERIAL_DATE_EPOCH, Number(dateText))].filter(isSupportedDate);
    }
    const normalizedText = normalizeDate(dateText);
    const match = matchYearFirst(normalizedText);
    if (match) {
      const [, year, month, day] = match;
      return [`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`].filter(isSupportedDate);
    }
    const dates = parseWithFormats(normalizedText, sourceFormats);
    return dates.length > 0 ? dates : parseWithFormats(normalizedText, LOCALE_FORMATS);
  };
};
