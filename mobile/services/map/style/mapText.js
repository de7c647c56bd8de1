import deburr from 'lodash/deburr.js';

/** Font stack names; each is also a file in assets/fonts. */
export const MAP_FONTS = { regular: 'Pretendard-Regular', bold: 'Pretendard-SemiBold' };

/** The only bundled glyph range. Both renderers draw Hangul syllables with a local font. */
export const GLYPH_RANGE = { start: 0, end: 255 };
export const GLYPH_FILE_NAME = `${GLYPH_RANGE.start}-${GLYPH_RANGE.end}.pbf`;

/**
 * Reduces `text` to characters that need no other glyph range, because one missing range blanks
 * a whole tile. ASCII punctuation is excluded too: line labels request its vertical forms.
 */
export function toMapLabel(text) {
  return deburr(text.replace(/[.ㆍ・]/g, '·').normalize('NFKC'))
    .replace(/[^0-9A-Za-z가-힣·]+/g, ' ')
    .trim();
}
