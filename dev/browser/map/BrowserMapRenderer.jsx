import { KOREA_BOUNDS } from '@baeumgil/core';
import { toViewport, ZOOM_LIMITS } from '@baeumgil/mobile/services/map/camera.js';
import { PIN_IMAGE_SCALE } from '@baeumgil/mobile/services/map/pins.js';
import { createMapStyle } from '@baeumgil/mobile/services/map/style/createMapStyle.js';
import {
  createOverlayLayers,
  OVERLAY_SOURCE_ID,
  PIN_LAYER_IDS,
} from '@baeumgil/mobile/services/map/style/createOverlayLayers.js';
import { useMapController } from '@baeumgil/mobile/services/map/useMapController.js';
import clamp from 'lodash/clamp.js';
import { LngLat, Map as MapLibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Limits the centre, as the native `maxBounds` does; maplibre-gl's limits the whole viewport. */
function constrainCamera({ lng, lat }, zoom) {
  const { west, south, east, north } = KOREA_BOUNDS;
  return {
    center: new LngLat(clamp(lng, west, east), clamp(lat, south, north)),
    zoom: clamp(zoom, ZOOM_LIMITS.minZoom, ZOOM_LIMITS.maxZoom),
  };
}

/** Throws when the browser has no WebGL. */
function createMap(container, style, pinImages) {
  const map = new MapLibreMap({
    container,
    style,
    ...ZOOM_LIMITS,
    transformConstrain: constrainCamera,
    localIdeographFontFamily: 'Pretendard-Regular',
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({ id }) => {
    map.addImage(id, pinImages[id], { pixelRatio: PIN_IMAGE_SCALE });
  });
  return map;
}

function createStyleWithOverlay(theme, resources, overlayData) {
  const style = createMapStyle(theme, resources);
  return {
    ...style,
    sources: { ...style.sources, [OVERLAY_SOURCE_ID]: { type: 'geojson', data: overlayData } },
    layers: [...style.layers, ...createOverlayLayers(theme)],
  };
}

function readViewport({ target: map, originalEvent }) {
  return toViewport({
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    bounds: map.getBounds().toArray().flat(),
    userInteraction: Boolean(originalEvent),
  });
}

export function BrowserMapRenderer(props) {
  const { resources, theme } = props;
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [isBusy, setIsBusy] = useState(true);
  const { overlayData, dispatchPress } = useMapController(props, map);

  const createCurrentStyle = useEffectEvent(() =>
    createStyleWithOverlay(theme, resources, overlayData),
  );
  const reportLoadError = useEffectEvent(() => props.onLoadError?.());
  const reportViewport = useEffectEvent((event) => props.onViewportChange?.(readViewport(event)));
  const dispatchClick = useEffectEvent(({ lngLat, point, target }) =>
    dispatchPress({
      lngLat: lngLat.toArray(),
      zoom: target.getZoom(),
      pinFeatures: target.queryRenderedFeatures(point, { layers: PIN_LAYER_IDS }),
    }),
  );

  useEffect(() => {
    let newMap;
    try {
      newMap = createMap(containerRef.current, createCurrentStyle(), resources.pinImages);
    } catch {
      reportLoadError();
      return undefined;
    }
    newMap.on('error', () => reportLoadError());
    newMap.on('style.load', () => setIsStyleLoaded(true));
    newMap.on('click', (event) => dispatchClick(event));
    newMap.on('moveend', (event) => reportViewport(event));
    newMap.on('movestart', () => setIsBusy(true));
    newMap.on('dataloading', () => setIsBusy(true));
    newMap.on('idle', () => setIsBusy(false));
    setMap(newMap);
    return () => newMap.remove();
  }, [resources]);

  useEffect(() => {
    if (isStyleLoaded) {
      // maplibre-gl applies only the difference from the current style.
      map.setStyle(createCurrentStyle());
    }
  }, [map, isStyleLoaded, theme, overlayData]);

  return <div ref={containerRef} data-testid="map" aria-busy={isBusy} style={{ flex: 1 }} />;
}
