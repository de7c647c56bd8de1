import { readFileSync } from 'node:fs';
import { KIND_APPEARANCES } from '@baeumgil/mobile/constants/kindAppearances.js';
import { PALETTES } from '@baeumgil/mobile/constants/palettes.js';
import {
  getPinImageName,
  PIN_IMAGE_MARGIN,
  PIN_IMAGE_SCALE,
  PIN_SIZES,
} from '@baeumgil/mobile/services/map/pins.js';
import { Resvg } from '@resvg/resvg-js';

/** Draws the icon centred on the origin. */
function drawIcon(iconName, size, color) {
  const iconSvg = readFileSync(new URL(`icons/${iconName}.svg`, import.meta.url), 'utf8');
  const frame = `x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"`;
  return `<svg ${frame} fill="${color}">${iconSvg}</svg>`;
}

/** The origin is the centre of the head, and two tangents join the head to the tip. */
function drawPin({ paletteName, kind, sizeName, hasIcon }) {
  const colors = PALETTES[paletteName];
  const { icon, tone } = KIND_APPEARANCES[kind];
  const { headRadius, headOffset } = PIN_SIZES[sizeName];
  const halfWidth = headRadius + PIN_IMAGE_MARGIN;
  const height = halfWidth + headOffset + PIN_IMAGE_MARGIN;
  const tangentY = headRadius ** 2 / headOffset;
  const tangentX = Math.sqrt(headRadius ** 2 - tangentY ** 2);
  const headArc = `A ${headRadius} ${headRadius} 0 1 1 ${tangentX} ${tangentY}`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg"
      viewBox="${-halfWidth} ${-halfWidth} ${2 * halfWidth} ${height}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%"
        color-interpolation-filters="sRGB">
        <feDropShadow dx="0" dy="0.8" stdDeviation="1.1" flood-opacity="0.35" />
      </filter>
      <path d="M 0 ${headOffset} L ${-tangentX} ${tangentY} ${headArc} Z" filter="url(#shadow)"
        fill="${colors[tone]}" stroke="${colors.onPrimary}" stroke-width="2"
        stroke-linejoin="round" />
      ${hasIcon ? drawIcon(icon, headRadius * 1.15, colors.onPrimary) : ''}
    </svg>`;
}

function renderPin(variant) {
  const renderer = new Resvg(drawPin(variant), {
    fitTo: { mode: 'zoom', value: PIN_IMAGE_SCALE },
    font: { loadSystemFonts: false },
  });
  return { name: getPinImageName(variant), data: renderer.render().asPng() };
}

/** Returns `[{name, data}]`: a PNG for each palette, kind and size, with and without its icon. */
export function renderPins() {
  return Object.keys(PALETTES).flatMap((paletteName) =>
    Object.keys(KIND_APPEARANCES).flatMap((kind) =>
      Object.keys(PIN_SIZES).flatMap((sizeName) =>
        [true, false].map((hasIcon) => renderPin({ paletteName, kind, sizeName, hasIcon })),
      ),
    ),
  );
}
