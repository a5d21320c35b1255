// Forms and the backend enforce these rules on records that the app creates. A file bypasses both.

import { isTeamPlaying } from '@buzzerlog/common/gameResult';
import {
  findTextError,
  MEMO_RULE,
  NAME_RULE,
  normalizeText,
  SEAT_RULE,
} from '@buzzerlog/common/text';
import { hasShape, isDateTime, isNullOr, isString } from '../../../utils/shape';
import { MAX_RECORD_LENGTH } from './limits';

const ID_RULE = { minLength: 1, maxLength: 200 };

const DATE_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+(Z|\+09:00)$/;
const SEASON_PATTERN = /^\d{4}-\d{2}$/;
const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const FILE_NAME_PATTERN = /^[\w-]{1,64}\.[a-z0-9]{1,16}$/i;

const matchesPattern = (pattern) => (value) => isString(value) && pattern.test(value);

const isNormalizedText = (rule) => (value) =>
  isString(value) && value === normalizeText(value) && findTextError(value, rule) === null;

// The store indexes plain objects by id, where `__proto__` or `constructor` is not an ordinary key.
const isId = (value) => isNormalizedText(ID_RULE)(value) && !(value in Object.prototype);

export const isIsoDateTime = (value) => isDateTime(value) && DATE_TIME_PATTERN.test(value);

export const isPhotoFileName = matchesPattern(FILE_NAME_PATTERN);

export const hasUniqueValues = (values) => new Set(values).size === values.length;

const isScore = isNullOr((score) => score >= 0);

const hasTeamColor = hasShape({ color: matchesPattern(COLOR_PATTERN) });

const hasValidFields = hasShape({
  id: isId,
  fixture: hasShape({
    id: isId,
    tipoff: isIsoDateTime,
    season: matchesPattern(SEASON_PATTERN),
    arenaId: isId,
    homeTeamId: isId,
    awayTeamId: isId,
    homeTeam: hasTeamColor,
    awayTeam: hasTeamColor,
    homeScore: isScore,
    awayScore: isScore,
  }),
  companionIds: hasUniqueValues,
  foodIds: hasUniqueValues,
  photoPath: isNullOr(isPhotoFileName),
  seat: isNormalizedText(SEAT_RULE),
  memo: isNormalizedText(MEMO_RULE),
  stickers: (stickers) => hasUniqueValues(stickers.map(({ id }) => id)),
  createdAt: isIsoDateTime,
  updatedAt: isIsoDateTime,
});

const hasWinner = ({ homeScore, awayScore }) =>
  homeScore !== null && awayScore !== null && homeScore !== awayScore;

const hasConsistentFixture = ({ fixtureId, fixture, cheeredTeamId }) =>
  fixture.id === fixtureId &&
  fixture.homeTeamId !== fixture.awayTeamId &&
  fixture.homeTeam.id === fixture.homeTeamId &&
  fixture.awayTeam.id === fixture.awayTeamId &&
  (fixture.status !== 'final' || hasWinner(fixture)) &&
  isTeamPlaying(fixture, cheeredTeamId);

/** `attendance` must already satisfy `isAttendance`. */
export const isRestorableAttendance = (attendance) =>
  JSON.stringify(attendance).length <= MAX_RECORD_LENGTH &&
  hasValidFields(attendance) &&
  hasConsistentFixture(attendance);

export const isRestorableTag = hasShape({ id: isId, name: isNormalizedText(NAME_RULE) });
