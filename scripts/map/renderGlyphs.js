import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { GLYPH_RANGE, MAP_FONTS } from '@baeumgil/mobile/services/map/style/mapText.js';
import fontnik from 'fontnik';

const FONT_DIRECTORY_URL = new URL('../../mobile/assets/fonts/', import.meta.url);
const renderRange = promisify(fontnik.range);

/** Resolves to `[{name, data}]`: the glyph PBF of each map font. */
export function renderGlyphs() {
  return Promise.all(
    Object.values(MAP_FONTS).map(async (name) => {
      const font = await readFile(new URL(`${name}.otf`, FONT_DIRECTORY_URL));
      return { name, data: await renderRange({ font, ...GLYPH_RANGE }) };
    }),
  );
}
