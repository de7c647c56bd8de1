import { useMemo } from 'react';

import { useAppStore } from '../../context/StoresContext.js';
import { createMarker } from '../../helpers/markers.js';
import { ThemedMap } from './ThemedMap.jsx';

const NEIGHBORHOOD_ZOOM = 13.5;

export function SinglePinMap({ institution, ...mapViewProps }) {
  const position = useAppStore('location', (location) => location.position);
  const { lat, lon } = institution;
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: NEIGHBORHOOD_ZOOM }), [lat, lon]);
  const markers = useMemo(() => [createMarker([institution])], [institution]);

  return (
    <ThemedMap
      camera={camera}
      markers={markers}
      selectedMarkerId={markers[0].id}
      radiusCircle={null}
      userPosition={position}
      {...mapViewProps}
    />
  );
}
