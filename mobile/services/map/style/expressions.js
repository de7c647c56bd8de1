export function matchProperty(propertyName, values) {
  return ['match', ['get', propertyName], values, true, false];
}

/** Other schemas have a `water` layer too; only a Protomaps feature has a `kind`. */
export function matchWater(geometryType) {
  return ['all', ['to-boolean', ['get', 'kind']], ['==', ['geometry-type'], geometryType]];
}

/** `valuesByZoom` is keyed by integer zoom. */
export function interpolateByZoom(valuesByZoom) {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}
