import { Appearance } from 'react-native';
import { appearance } from '../../../mobile/src/services/appearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', (themeMode, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
