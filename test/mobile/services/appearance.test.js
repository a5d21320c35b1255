import { Appearance, AppState } from 'react-native';
import { createAppearance } from '../../../mobile/src/services/appearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', (themeMode, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearance().setColorScheme(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

test('a theme that was set in the background is applied again in the foreground', () => {
  createAppearance().setColorScheme('dark');
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockClear();

  emitChange('active');

  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});
