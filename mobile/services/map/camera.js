/** All of Korea fits a phone at `minZoom`; zoom 12 tiles look coarse beyond `maxZoom`. */
export const ZOOM_LIMITS = { minZoom: 6, maxZoom: 16 };

/** Converts MapView's `camera` and `padding` props to the options of either renderer. */
export function toCameraOptions({ center, zoom }, { top = 0, bottom = 0 } = {}) {
  return {
    center: [center.lon, center.lat],
    zoom,
    // The native camera declares its padding as integers.
    padding: { top: Math.round(top), bottom: Math.round(bottom), left: 0, right: 0 },
  };
}

/** Converts a renderer's view state to the argument of `onViewportChange`. */
export function toViewport({ center, zoom, bounds, userInteraction }) {
  const [lon, lat] = center;
  const [west, south, east, north] = bounds;
  return {
    center: { lat, lon },
    zoom,
    bounds: { west, south, east, north },
    isUserInteraction: userInteraction,
  };
}
