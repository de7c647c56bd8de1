import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/feedback/ErrorBoundary.jsx';
import { AccessibilityProvider } from '../context/AccessibilityProvider.jsx';
import { AppearanceProvider } from '../context/AppearanceProvider.jsx';
import { ServicesContext } from '../context/ServicesContext.js';
import { StoresContext } from '../context/StoresContext.js';
import { useAppFonts } from '../hooks/useAppFonts.js';
import { useLoadedStores } from '../hooks/useLoadedStores.js';
import { TabNavigator } from './TabNavigator.jsx';

/** The whole app. `services` holds the entry point's adapter for each device capability. */
export function App({ services }) {
  const areFontsSettled = useAppFonts();
  const stores = useLoadedStores(services);
  const isReady = areFontsSettled && stores !== null;

  useEffect(() => {
    if (isReady) services.splashService.hide();
  }, [isReady, services]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <AccessibilityProvider>
              <AppearanceProvider>
                <ErrorBoundary onReset={stores.navigation.getState().resetHistories}>
                  <TabNavigator />
                </ErrorBoundary>
              </AppearanceProvider>
            </AccessibilityProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
