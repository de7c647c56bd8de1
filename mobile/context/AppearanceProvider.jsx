import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createTheme } from '../helpers/createTheme.js';
import { createI18n } from '../locales/createI18n.js';
import { useServices } from './ServicesContext.js';
import { useAppStore } from './StoresContext.js';

const ThemeContext = createContext(null);

function useLanguageCode() {
  const { appStateService, localeService } = useServices();
  const language = useAppStore('settings', (settings) => settings.language);
  // Android keeps the app running while the user changes the system language.
  const systemLanguageCode = useSyncExternalStore(
    appStateService.onChange,
    localeService.getLanguageCode,
  );
  return language === 'system' ? systemLanguageCode : language;
}

/** Provides the theme and the translations that the settings select. */
export function AppearanceProvider({ children }) {
  const { appearanceService } = useServices();
  const systemColorScheme = useColorScheme();
  const themeSetting = useAppStore('settings', (settings) => settings.theme);
  const isColorBlind = useAppStore('settings', (settings) => settings.colorBlindModeEnabled);
  const isDark = (themeSetting === 'system' ? systemColorScheme : themeSetting) === 'dark';
  const languageCode = useLanguageCode();

  useEffect(() => {
    appearanceService.applyTheme(themeSetting);
  }, [appearanceService, themeSetting]);

  const theme = useMemo(() => createTheme({ isDark, isColorBlind }), [isDark, isColorBlind]);
  const i18n = useMemo(() => createI18n(languageCode), [languageCode]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `createStyles(colors)` for the current theme. */
export function useThemedStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
