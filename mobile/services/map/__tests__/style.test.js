import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PALETTES } from '../../../constants/palettes.js';
import { createOverlayData } from '../createOverlayData.js';
import { createMapStyle } from '../style/createMapStyle.js';
import { createOverlayLayers, OVERLAY_SOURCE_ID } from '../style/createOverlayLayers.js';
import { toMapLabel } from '../style/mapText.js';

const RESOURCES = { tilesUrl: 'mbtiles:///tiles.mbtiles', glyphDirectoryUrl: 'file:///glyphs/' };

describe.each([
  ['light', false],
  ['dark', true],
  ['colorBlindLight', false],
  ['colorBlindDark', true],
])('the %s style with its overlay', (paletteName, isDark) => {
  const theme = { paletteName, isDark, colors: PALETTES[paletteName] };
  const style = createMapStyle(theme, RESOURCES);
  style.sources[OVERLAY_SOURCE_ID] = { type: 'geojson', data: createOverlayData({ markers: [] }) };
  style.layers.push(...createOverlayLayers(theme));

  test("passes MapLibre's validator", () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('names only local URLs', () => {
    expect(JSON.stringify(style).match(/[^"]*\/\/[^"]*/g)).toEqual([
      'file:///glyphs/{fontstack}/{range}.pbf',
      'mbtiles:///tiles.mbtiles',
    ]);
  });
});

test.each([
  ['상봉2동', '상봉2동'],
  ['4.19민주묘지', '4·19민주묘지'],
  ['가온초ㆍ중학교', '가온초·중학교'],
  ['총신대입구(이수)', '총신대입구 이수'],
  ['제２Café 🏫', '제2Cafe'],
  ['つしま', ''],
])('toMapLabel reduces "%s" to "%s"', (text, expected) => {
  expect(toMapLabel(text)).toBe(expected);
});
