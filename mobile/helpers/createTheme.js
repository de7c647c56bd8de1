import { PALETTES } from '../constants/palettes.js';

function getPaletteName(isDark, isColorBlind) {
  if (isColorBlind) return isDark ? 'colorBlindDark' : 'colorBlindLight';
  return isDark ? 'dark' : 'light';
}

export function createTheme({ isDark, isColorBlind }) {
  const paletteName = getPaletteName(isDark, isColorBlind);
  const inversePalette = PALETTES[getPaletteName(!isDark, isColorBlind)];
  return {
    paletteName,
    isDark,
    colors: {
      ...PALETTES[paletteName],
      onHeader: '#FFFFFF',
      backdrop: 'rgba(0, 0, 0, 0.5)',
      inverseBackground: inversePalette.background,
      inverseText: inversePalette.text,
      inversePrimary: inversePalette.primary,
    },
  };
}
