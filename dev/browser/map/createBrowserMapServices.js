import manifest from '@baeumgil/mobile/assets/map/generated/manifest.json';
import { createMapView } from '@baeumgil/mobile/services/map/createMapView.jsx';
import { BrowserMapRenderer } from './BrowserMapRenderer.jsx';
import { loadBrowserResources } from './loadBrowserResources.js';

export function createBrowserMapServices() {
  return {
    MapView: createMapView({
      Renderer: BrowserMapRenderer,
      loadResources: () => loadBrowserResources(manifest),
    }),
    mapAttribution: manifest.attribution,
  };
}
