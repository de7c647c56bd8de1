import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { GLYPH_FILE_NAME } from './style/mapText.js';

/** iOS creates its map view without a style, which makes it request MapLibre's demo style. */
function blockRemoteRequests() {
  TransformRequestManager.addUrlTransform({
    id: 'block-remote-requests',
    find: '^https?://.*',
    replace: 'about:blank',
  });
}

/** Android extracts the asset from the APK; an iOS release resolves to the file in its bundle. */
async function resolveFileUri(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return localUri;
}

/** Asset files have hashed names, while MapLibre reads `<font stack>/<range>.pbf`. */
async function copyGlyphs(glyphAssets) {
  const glyphDirectory = new Directory(Paths.cache, 'map-glyphs');
  for (const [fontName, assetModule] of Object.entries(glyphAssets)) {
    const fontDirectory = new Directory(glyphDirectory, fontName);
    fontDirectory.create({ intermediates: true, idempotent: true });
    const assetFile = new File(await resolveFileUri(assetModule));
    await assetFile.copy(new File(fontDirectory, GLYPH_FILE_NAME), { overwrite: true });
  }
  // The API does not document whether a directory's URI ends with a slash.
  return glyphDirectory.uri.replace(/\/?$/, '/');
}

/** Resolves the bundled asset modules to the local URLs that MapLibre Native reads. */
export async function loadNativeResources({ tilesAsset, glyphAssets, pinImages }) {
  blockRemoteRequests();
  const [tilesFileUri, glyphDirectoryUrl] = await Promise.all([
    resolveFileUri(tilesAsset),
    copyGlyphs(glyphAssets),
  ]);
  return { tilesUrl: tilesFileUri.replace('file://', 'mbtiles://'), glyphDirectoryUrl, pinImages };
}
