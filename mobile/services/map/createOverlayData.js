import range from 'lodash/range.js';
import { getPinImageName } from './pins.js';
import { toMapLabel } from './style/mapText.js';

const CIRCLE_VERTEX_COUNT = 128;
const KM_PER_LAT_DEGREE = 111.195;

function createPointFeature({ lat, lon }, properties) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

/** A planar approximation: within 5 m of the great-circle radius at 10 km. */
function createCircleFeature({ center, radiusKm }) {
  const latRadius = radiusKm / KM_PER_LAT_DEGREE;
  const lonRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
  const vertices = range(CIRCLE_VERTEX_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [center.lon + lonRadius * Math.cos(angle), center.lat + latRadius * Math.sin(angle)];
  });
  return {
    type: 'Feature',
    properties: { role: 'radius' },
    geometry: { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] },
  };
}

function createMarkerFeature(marker, { sizeName, paletteName, sortKey }) {
  const { id, kind, count, label } = marker;
  const countText = count > 1 ? String(count) : '';
  return createPointFeature(marker, {
    role: `${sizeName}-pin`,
    markerId: id,
    kind,
    imageName: getPinImageName({ paletteName, kind, sizeName, hasIcon: !countText }),
    countText,
    label: toMapLabel(label),
    sortKey,
  });
}

/** The GeoJSON that the layers of `createOverlayLayers` draw, selected by each feature's `role`. */
export function createOverlayData({
  markers,
  selectedMarkerId,
  radiusCircle,
  userPosition,
  paletteName,
}) {
  const features = markers.map((marker, index) => {
    const sizeName = marker.id === selectedMarkerId ? 'selected' : 'normal';
    return createMarkerFeature(marker, { sizeName, paletteName, sortKey: index });
  });
  if (radiusCircle) {
    features.push(createCircleFeature(radiusCircle));
  }
  if (userPosition) {
    features.push(createPointFeature(userPosition, { role: 'position' }));
  }
  return { type: 'FeatureCollection', features };
}
