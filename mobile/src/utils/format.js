import { toKstTime } from '@buzzerlog/common/kstDate';
import { calculateWinRate } from '@buzzerlog/common/winRate';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { en: enUS, ko };

const DATE_PATTERNS = {
  full: { en: 'EEE, MMM d, yyyy', ko: 'yyyy년 M월 d일 (EEE)' },
  medium: { en: 'MMM d, yyyy', ko: 'yyyy. M. d.' },
  short: { en: 'EEE, MMM d', ko: 'M월 d일 (EEE)' },
  month: { en: 'MMMM yyyy', ko: 'yyyy년 M월' },
  numeric: { en: 'M.d', ko: 'M.d' },
  weekday: { en: 'EEE', ko: 'EEE' },
  weekdayFull: { en: 'EEEE', ko: 'EEEE' },
};

/** Formats a `YYYY-MM-DD` date. It is parsed and formatted in local time, so no zone shifts it. */
export const formatDate = (date, patternName, language) =>
  format(parseISO(date), DATE_PATTERNS[patternName][language], { locale: DATE_LOCALES[language] });

export const formatTipoffTime = (fixture) => toKstTime(Date.parse(fixture.tipoff));

export const formatWinRate = (totals) => {
  const winRate = calculateWinRate(totals);
  return winRate === null ? '—' : `${winRate.toFixed(1)}%`;
};

/** Reads a team's or fixture's `field` in English, or its `${field}Ko` counterpart in Korean. */
export const getLocalizedField = (source, field, language) =>
  source[language === 'ko' ? `${field}Ko` : field];

/** Returns the city and short name, as fans write them: `Wonju DB`. */
export const formatTeamName = (team, language) =>
  `${getLocalizedField(team, 'city', language)} ${getLocalizedField(team, 'shortName', language)}`;
