import { useState } from 'react';

import { NearbyList } from '../components/nearby/NearbyList.jsx';
import { NearbyMap } from '../components/nearby/NearbyMap.jsx';
import { useAccessibilityPreferences } from '../context/AccessibilityProvider.jsx';
import { useNearbyArea } from '../hooks/useNearbyArea.js';
import { useNearbyInstitutions } from '../hooks/useNearbyInstitutions.js';

export function NearbyScreen({ kind, filters }) {
  // Screen readers cannot reach map pins, so their users start on the list.
  const { isScreenReaderEnabled } = useAccessibilityPreferences();
  const [mode, setMode] = useState(isScreenReaderEnabled ? 'list' : 'map');
  const nearbyArea = useNearbyArea(filters);
  const results = useNearbyInstitutions({ kind, filters, area: nearbyArea.area });
  const nearbyProps = { kind, filters, nearbyArea, results };

  return mode === 'map' ? (
    <NearbyMap
      {...nearbyProps}
      onShowList={() => setMode('list')}
      onLoadError={() => setMode('mapFailed')}
    />
  ) : (
    <NearbyList
      {...nearbyProps}
      hasMapFailed={mode === 'mapFailed'}
      onShowMap={() => setMode('map')}
    />
  );
}
