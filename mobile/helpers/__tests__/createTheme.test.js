import { createTheme } from '../createTheme.js';

const TONES = ['primary', 'secondary', 'tertiary'];
const SURFACES = ['background', 'surface', 'surfaceMuted'];

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...listPairs(['text', 'textSecondary', 'danger', ...TONES], SURFACES),
  ...listPairs(['onPrimary'], ['danger', ...TONES]),
  ...listPairs(['inverseText', 'inversePrimary'], ['inverseBackground']),
  ...[...TONES, 'warning'].map((tone) => [tone, `${tone}Container`]),
  ['onHeader', 'headerBackground'],
];
const ICON_PAIRS = [...listPairs(['outline'], SURFACES), ['favorite', 'surface']];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minimumRatio, pairs, colors) {
  return pairs.filter((colorNames) => {
    const luminances = colorNames.map((name) => calculateLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each([
  createTheme({ isDark: false, isColorBlind: false }),
  createTheme({ isDark: true, isColorBlind: false }),
  createTheme({ isDark: false, isColorBlind: true }),
  createTheme({ isDark: true, isColorBlind: true }),
])('the $paletteName palette', ({ colors }) => {
  test('gives text a contrast of at least 4.5:1', () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  test('gives icons a contrast of at least 3:1', () => {
    expect(listPairsBelow(3, ICON_PAIRS, colors)).toEqual([]);
  });
});
