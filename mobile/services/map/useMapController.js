import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { toCameraOptions } from './camera.js';
import { createOverlayData } from './createOverlayData.js';
import { findNearbyMarker } from './pins.js';

const CAMERA_ANIMATION_MS = 450;

/**
 * The renderer-independent behaviour of a MapView with the given `props`. `cameraHandle` is the
 * renderer's object with `easeTo` and `jumpTo`, or null until the map has loaded.
 */
export function useMapController(props, cameraHandle) {
  const { camera, markers, selectedMarkerId, radiusCircle, userPosition } = props;
  const { paletteName } = props.theme;
  const hasMovedCameraRef = useRef(false);

  const moveCamera = useEffectEvent(() => {
    const cameraOptions = toCameraOptions(camera, props.padding);
    if (props.shouldAnimate && hasMovedCameraRef.current) {
      cameraHandle.easeTo({ ...cameraOptions, duration: CAMERA_ANIMATION_MS });
    } else {
      cameraHandle.jumpTo(cameraOptions);
    }
    hasMovedCameraRef.current = true;
  });

  useEffect(() => {
    if (cameraHandle) {
      moveCamera();
    }
  }, [camera, cameraHandle]);

  const overlayData = useMemo(
    () => createOverlayData({ markers, selectedMarkerId, radiusCircle, userPosition, paletteName }),
    [markers, selectedMarkerId, radiusCircle, userPosition, paletteName],
  );

  /** `pinFeatures` are the pins drawn at the pressed point. */
  function dispatchPress({ lngLat: [lon, lat], zoom, pinFeatures }) {
    const markerId =
      pinFeatures[0]?.properties.markerId ?? findNearbyMarker(markers, { lat, lon }, zoom)?.id;
    if (markerId) {
      props.onMarkerPress?.(markerId);
    } else {
      props.onBackgroundPress?.();
    }
  }

  return { overlayData, dispatchPress };
}
