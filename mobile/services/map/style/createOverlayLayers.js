import { KIND_APPEARANCES } from '../../../constants/kindAppearances.js';
import { PIN_IMAGE_MARGIN, PIN_SIZES } from '../pins.js';
import { getMapColors } from './mapColors.js';
import { MAP_FONTS } from './mapText.js';

/** One source for all overlays: Android restores several in hash order after a style change. */
export const OVERLAY_SOURCE_ID = 'overlay';

export const PIN_LAYER_IDS = ['normal-pin', 'selected-pin'];

const POSITION_COLOR = '#1A73E8';

function matchRole(role) {
  return ['==', ['get', 'role'], role];
}

function createRadiusLayers({ colors }) {
  return [
    {
      id: 'radius-fill',
      type: 'fill',
      filter: matchRole('radius'),
      paint: { 'fill-color': colors.secondary, 'fill-opacity': 0.045 },
    },
    {
      id: 'radius-outline',
      type: 'line',
      filter: matchRole('radius'),
      paint: { 'line-color': colors.secondary, 'line-opacity': 0.65, 'line-width': 1.25 },
    },
  ];
}

const POSITION_LAYERS = [
  {
    id: 'position-halo',
    type: 'circle',
    filter: matchRole('position'),
    paint: { 'circle-color': POSITION_COLOR, 'circle-opacity': 0.22, 'circle-radius': 18 },
  },
  {
    id: 'position-dot',
    type: 'circle',
    filter: matchRole('position'),
    paint: {
      'circle-color': POSITION_COLOR,
      'circle-radius': 6.5,
      'circle-stroke-color': '#FFFFFF',
      'circle-stroke-width': 3,
    },
  },
];

/** A pin that would overlap an earlier one is hidden, and its dot remains. */
function createDotLayers({ colors }) {
  return Object.entries(KIND_APPEARANCES).map(([kind, { tone }]) => ({
    id: `${kind}-dot`,
    type: 'circle',
    filter: ['==', ['get', 'kind'], kind],
    paint: {
      'circle-color': colors[tone],
      'circle-radius': 3.5,
      'circle-stroke-color': colors.onPrimary,
      'circle-stroke-width': 1.5,
    },
  }));
}

function createPinLabelLayer(sizeName, theme) {
  const isSelected = sizeName === 'selected';
  return {
    id: `${sizeName}-pin-label`,
    type: 'symbol',
    filter: matchRole(`${sizeName}-pin`),
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [MAP_FONTS.bold],
      'text-size': isSelected ? 14 : 12,
      'text-anchor': 'top',
      'text-offset': [0, 0.45],
      'text-padding': 0,
    },
    paint: {
      'text-color': theme.colors.text,
      'text-halo-color': getMapColors(theme).labelHalo,
      'text-halo-width': 1.5,
    },
  };
}

function createPinLayer(sizeName, { colors }) {
  const { headRadius, headOffset } = PIN_SIZES[sizeName];
  return {
    id: `${sizeName}-pin`,
    type: 'symbol',
    filter: matchRole(`${sizeName}-pin`),
    layout: {
      'symbol-sort-key': ['get', 'sortKey'],
      'icon-image': ['get', 'imageName'],
      'icon-anchor': 'bottom',
      'icon-offset': [0, PIN_IMAGE_MARGIN],
      'icon-padding': 0,
      'icon-allow-overlap': sizeName === 'selected',
      'text-field': ['get', 'countText'],
      'text-font': [MAP_FONTS.bold],
      'text-size': headRadius,
      'text-offset': [0, -headOffset / headRadius],
      'text-allow-overlap': true,
    },
    paint: { 'text-color': colors.onPrimary },
  };
}

/** The radius circle, pins and position dot, bottom layer first. */
export function createOverlayLayers(theme) {
  return [
    ...createRadiusLayers(theme),
    ...createDotLayers(theme),
    createPinLabelLayer('normal', theme),
    createPinLabelLayer('selected', theme),
    createPinLayer('normal', theme),
    ...POSITION_LAYERS,
    createPinLayer('selected', theme),
  ].map((layer) => ({ ...layer, source: OVERLAY_SOURCE_ID }));
}
