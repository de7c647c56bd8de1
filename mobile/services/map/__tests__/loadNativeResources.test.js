import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { File, Paths } from 'expo-file-system';
import { loadNativeResources } from '../loadNativeResources.js';

jest.mock('@maplibre/maplibre-react-native', () => ({
  TransformRequestManager: { addUrlTransform: jest.fn() },
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (localUri) => ({ downloadAsync: async () => ({ localUri }) }) },
}));

function buildAssets(glyphData = 'glyph data') {
  const glyphFile = new File(Paths.cache, 'ExponentAsset-1a2b.pbf');
  glyphFile.write(glyphData);
  return {
    tilesAsset: 'file:///App%20Bundle/tiles.mbtiles',
    glyphAssets: { 'Pretendard-Regular': glyphFile.uri },
    pinImages: {},
  };
}

test('addresses the tiles by an absolute mbtiles URL', async () => {
  const { tilesUrl } = await loadNativeResources(buildAssets());

  expect(tilesUrl).toBe('mbtiles:///App%20Bundle/tiles.mbtiles');
});

test("copies glyphs to the style's path, replacing those of an earlier launch", async () => {
  await loadNativeResources(buildAssets('previous glyph data'));

  const { glyphDirectoryUrl } = await loadNativeResources(buildAssets('current glyph data'));

  const glyphFile = new File(`${glyphDirectoryUrl}Pretendard-Regular/0-255.pbf`);
  expect(await glyphFile.text()).toBe('current glyph data');
});

test("rewrites the request for MapLibre's demo style to a local URL", async () => {
  await loadNativeResources(buildAssets());

  const [{ find, replace }] = TransformRequestManager.addUrlTransform.mock.lastCall;
  const demoStyleUrl = 'https://demotiles.maplibre.org/style.json';
  expect(demoStyleUrl.replace(new RegExp(find), replace)).toBe('about:blank');
});
