import { KOREA_BOUNDS } from '@baeumgil/core';
import { Camera, GeoJSONSource, Images, Layer, Map } from '@maplibre/maplibre-react-native';
import noop from 'lodash/noop.js';
import { useMemo, useRef, useState } from 'react';

import { toCameraOptions, toViewport, ZOOM_LIMITS } from './camera.js';
import { createMapStyle } from './style/createMapStyle.js';
import {
  createOverlayLayers,
  OVERLAY_SOURCE_ID,
  PIN_LAYER_IDS,
} from './style/createOverlayLayers.js';
import { useMapController } from './useMapController.js';

const { west, south, east, north } = KOREA_BOUNDS;
const CENTER_BOUNDS = [west, south, east, north];

export function NativeMapRenderer(props) {
  const { resources, theme, onViewportChange, onLoadError } = props;
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const [cameraHandle, setCameraHandle] = useState(null);
  const [initialViewState] = useState(() => toCameraOptions(props.camera, props.padding));
  const { overlayData, dispatchPress } = useMapController(props, cameraHandle);
  const mapStyle = useMemo(() => createMapStyle(theme, resources), [theme, resources]);
  const overlayLayers = useMemo(
    () => createOverlayLayers(theme).map((layer) => <Layer key={layer.id} {...layer} />),
    [theme],
  );

  function enableCamera() {
    // A theme change loads a style again; a new handle would then reset the user's viewport.
    setCameraHandle(cameraHandle ?? cameraRef.current);
  }

  function dispatchNativePress({ nativeEvent: { lngLat, point } }) {
    const queries = Promise.all([
      mapRef.current.getZoom(),
      mapRef.current.queryRenderedFeatures(point, { layers: PIN_LAYER_IDS }),
    ]);
    // The queries reject when the native view is removed before they run.
    return queries.then(
      ([zoom, pinFeatures]) => dispatchPress({ lngLat, zoom, pinFeatures }),
      noop,
    );
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores the transforms, clipping and stacking of the views around it.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={dispatchNativePress}
      onRegionDidChange={({ nativeEvent }) => onViewportChange?.(toViewport(nativeEvent))}
      onDidFinishLoadingStyle={enableCamera}
      onDidFailLoadingMap={() => onLoadError?.()}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        maxBounds={CENTER_BOUNDS}
        {...ZOOM_LIMITS}
      />
      <Images images={resources.pinImages} />
      <GeoJSONSource id={OVERLAY_SOURCE_ID} data={overlayData}>
        {overlayLayers}
      </GeoJSONSource>
    </Map>
  );
}
