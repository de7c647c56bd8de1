import { MAP_ASSETS } from '../../assets/map/generated/index.js';
import manifest from '../../assets/map/generated/manifest.json';
import { createMapView } from './createMapView.jsx';
import { loadNativeResources } from './loadNativeResources.js';
import { NativeMapRenderer } from './NativeMapRenderer.jsx';

/** Needs the output of `npm run map:build`, which `npm run dev` also writes. */
export function createMapServices() {
  return {
    MapView: createMapView({
      Renderer: NativeMapRenderer,
      loadResources: () => loadNativeResources(MAP_ASSETS),
    }),
    mapAttribution: manifest.attribution,
  };
}
