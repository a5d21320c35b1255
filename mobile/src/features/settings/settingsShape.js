import { hasShape, isBoolean, isNullOr, isOneOf, isString } from '../../utils/shape';

export const LANGUAGES = ['ko', 'en'];
export const THEME_MODES = ['system', 'light', 'dark'];

export const isSettings = hasShape({
  myTeamId: isNullOr(isString),
  language: isOneOf(LANGUAGES),
  themeMode: isOneOf(THEME_MODES),
  liveOn: isBoolean,
  resultPushOn: isBoolean,
});
