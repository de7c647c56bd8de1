import { Appearance } from 'react-native';

import { appearanceService } from '../appearanceService.js';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme "%s" sets the color scheme "%s"', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearanceService.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
