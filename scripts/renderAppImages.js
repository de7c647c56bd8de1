// Renders the app icons and the splash image from mobile/assets/images/mark.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { PALETTES } from '@baeumgil/mobile/constants/palettes.js';
import { Resvg } from '@resvg/resvg-js';

const IMAGE_DIRECTORY = new URL('../mobile/assets/images/', import.meta.url);
const MARK = readFileSync(new URL('mark.svg', IMAGE_DIRECTORY), 'utf8');

const BACKGROUND = `
  <rect width="100" height="100" fill="${PALETTES.light.headerBackground}" />
  <path d="M0 54C20 42 40 44 58 50S88 56 100 46V100H0Z" fill="${PALETTES.dark.headerBackground}" opacity="0.35" />`;

/** Centers the mark on the 100-unit canvas; `scale` is its fraction of the canvas width. */
function drawMark(scale) {
  const offset = (1 - scale) * 50;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${MARK}</g>`;
}

const IMAGES = [
  { fileName: 'icon.png', size: 1024, content: BACKGROUND + drawMark(0.72) },
  // Android masks an adaptive icon to as little as the central 61%.
  { fileName: 'adaptive-icon-foreground.png', size: 1024, content: drawMark(0.47) },
  { fileName: 'adaptive-icon-background.png', size: 1024, content: BACKGROUND },
  { fileName: 'notification-icon.png', size: 96, content: drawMark(1) },
  { fileName: 'splash-icon.png', size: 1024, content: drawMark(0.8) },
];

for (const { fileName, size, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render();
  writeFileSync(new URL(fileName, IMAGE_DIRECTORY), image.asPng());
}
