import { createTileLayers } from '@baeumgil/mobile/services/map/style/createMapStyle.js';
import { toMapLabel } from '@baeumgil/mobile/services/map/style/mapText.js';
import { VectorTile } from '@mapbox/vector-tile';
import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import times from 'lodash/times.js';
import { PbfReader } from 'pbf';
import { fromVectorTileJs } from 'vt-pbf';

/** Collects the operand of every `['get', name]` expression inside `value`. */
function listAttributeNames(value) {
  if (Array.isArray(value) && value[0] === 'get') {
    return [value[1]];
  }
  return typeof value === 'object' ? Object.values(value).flatMap(listAttributeNames) : [];
}

// The light and dark styles differ only in colour.
const STYLE_RULES = createTileLayers({ isDark: false }).map((layer) => ({
  sourceLayer: layer['source-layer'],
  minTileZoom: Math.floor(layer.minzoom ?? 0),
  isMatch: featureFilter(layer.filter).filter,
  attributeNames: listAttributeNames(layer),
}));

function localizeProperties(properties) {
  const name = properties['name:ko'] ?? properties.name;
  return name ? { ...properties, name: toMapLabel(name) } : properties;
}

function filterFeature(feature, rules, zoom) {
  const { type } = feature;
  const properties = localizeProperties(feature.properties);
  const matchedRules = rules.filter((rule) => rule.isMatch({ zoom }, { type, properties }));
  if (matchedRules.length === 0) {
    return null;
  }
  const attributeNames = matchedRules.flatMap((rule) => rule.attributeNames);
  return {
    type,
    properties: pick(properties, attributeNames),
    loadGeometry: () => feature.loadGeometry(),
  };
}

function filterLayer(layer, zoom) {
  const { name, version, extent } = layer;
  const rules = STYLE_RULES.filter((rule) => rule.sourceLayer === name && rule.minTileZoom <= zoom);
  const features = times(layer.length, (index) =>
    filterFeature(layer.feature(index), rules, zoom),
  ).filter(Boolean);
  return { name, version, extent, length: features.length, feature: (index) => features[index] };
}

/**
 * Re-encodes a vector tile with only the features and attributes that the style draws at `zoom`,
 * and with the Korean label in `name`. Returns null when nothing remains.
 */
export function filterTile(tileData, zoom) {
  const layers = Object.values(new VectorTile(new PbfReader(tileData)).layers)
    .map((layer) => filterLayer(layer, zoom))
    .filter((layer) => layer.length > 0);
  return layers.length > 0 ? fromVectorTileJs({ layers: keyBy(layers, 'name') }) : null;
}
