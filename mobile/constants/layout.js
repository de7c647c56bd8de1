export const SCREEN_MARGIN = 20;
export const CARD_GAP = 12;
export const TOUCH_TARGET_SIZE = 48;

export const RADII = { small: 8, medium: 12, large: 16, extraLarge: 20, pill: 999 };

/** Screens extend this far under the tab bar, so that they show through its rounded corners. */
export const TAB_BAR_OVERLAP = RADII.extraLarge;

// A shadow does not show on a dark map; this outline does, and is invisible on a light one.
const LIGHT_OUTLINE = '0 0 0 1px rgba(255, 255, 255, 0.14)';

export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.05)',
  floating: `${LIGHT_OUTLINE}, 0 2px 10px rgba(0, 0, 0, 0.16)`,
  panel: `${LIGHT_OUTLINE}, 0 -2px 10px rgba(0, 0, 0, 0.09)`,
};

/** The content container style of a screen's scroll view or list. */
export const SCROLL_CONTENT_STYLE = {
  flexGrow: 1,
  gap: CARD_GAP,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: TAB_BAR_OVERLAP + SCREEN_MARGIN,
};

export const TRANSITION_DURATION_MS = 250;

/** The width of the whole world on the map at zoom 0, in points. */
export const MAP_TILE_SIZE = 512;
