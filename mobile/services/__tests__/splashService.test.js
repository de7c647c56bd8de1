import * as SplashScreen from 'expo-splash-screen';

import { splashService } from '../splashService.js';

jest.mock('expo-splash-screen');

it('prevents the splash screen from hiding at the first render', () => {
  splashService.preventAutoHide();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('hides the splash screen', () => {
  splashService.hide();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
