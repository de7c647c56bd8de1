import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isEnabled`, Android's Back calls `closeView`. Returns a ref; a function stored in it is
 * called instead.
 */
export function useAndroidBack(isEnabled, closeView) {
  const overrideRef = useRef(null);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const goBack = overrideRef.current ?? closeView;
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, closeView]);

  return overrideRef;
}
