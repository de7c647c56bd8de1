import { Appearance } from 'react-native';

export const appearanceService = {
  /** Applies the `theme` setting to system UI, such as the share sheet and permission prompts. */
  applyTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
};
