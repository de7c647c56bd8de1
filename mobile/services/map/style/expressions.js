export function matchProperty(propertyName, values) {
  return ['match', ['get', propertyName], values, true, false];
}

export function matchGeometryType(geometryType) {
  return ['==', ['geometry-type'], geometryType];
}

/** `valuesByZoom` is keyed by integer zoom. */
export function interpolateByZoom(valuesByZoom) {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}
