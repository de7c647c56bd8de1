import * as SplashScreen from 'expo-splash-screen';

export const splashService = {
  /** Keeps the splash screen until `hide` is called. Must run before the first render. */
  preventAutoHide: () => SplashScreen.preventAutoHideAsync(),

  hide: () => SplashScreen.hide(),
};
