import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createMarker, getMarkerId, groupPins } from '../../helpers/markers.js';
import { useNearbyCamera } from '../../hooks/useNearbyCamera.js';
import { useUncoveredArea } from '../../hooks/useUncoveredArea.js';
import { IconButton } from '../common/IconButton.jsx';
import { MapOverlay } from '../map/MapOverlay.jsx';
import { MapTitleBar } from '../map/MapTitleBar.jsx';
import { ThemedMap } from '../map/ThemedMap.jsx';
import { LocationBanner } from './LocationBanner.jsx';
import { MarkerPanel } from './MarkerPanel.jsx';
import { OverviewPanel } from './OverviewPanel.jsx';
import { RadiusControl } from './RadiusControl.jsx';
import { SearchAreaButton } from './SearchAreaButton.jsx';

export function NearbyMap({ kind, filters, nearbyArea, results, onShowList, onLoadError }) {
  const { t } = useTranslation();
  const { area, position, selectCenter, selectRadius, centerOnUser } = nearbyArea;
  const [selectedMarkerId, setSelectedMarkerId] = useState(null);
  const clearSelection = () => setSelectedMarkerId(null);
  const selectedInstitutions = results.located.filter(
    (institution) => getMarkerId(institution) === selectedMarkerId,
  );
  const hasSelection = selectedInstitutions.length > 0;
  const uncoveredArea = useUncoveredArea();
  const { camera, viewport, hasUserMoved, recordViewport } = useNearbyCamera({
    area,
    results,
    selectedPoint: selectedInstitutions[0],
    uncoveredSize: uncoveredArea.size,
  });

  const bounds = viewport?.bounds;
  const { pinGroups, isTruncated } = useMemo(
    () => groupPins(results.located, bounds),
    [results, bounds],
  );
  const markers = useMemo(() => pinGroups.map(createMarker), [pinGroups]);

  function selectRadiusAtViewport(radiusKm) {
    clearSelection();
    if (hasUserMoved) selectCenter(viewport.center);
    selectRadius(radiusKm);
  }

  function showUserPosition() {
    clearSelection();
    centerOnUser();
  }

  const panel = hasSelection ? (
    <MarkerPanel
      key={selectedMarkerId}
      institutions={selectedInstitutions}
      onClose={clearSelection}
    />
  ) : (
    <OverviewPanel
      kind={kind}
      area={area}
      results={results}
      isTruncated={isTruncated}
      filters={filters}
    />
  );
  const locateButton = position && (
    <IconButton
      icon="locate"
      color="onPrimary"
      backgroundColor="secondary"
      label={t('nearby.locate')}
      onPress={showUserPosition}
    />
  );

  return (
    <>
      <ThemedMap
        camera={camera}
        padding={uncoveredArea.padding}
        markers={markers}
        selectedMarkerId={selectedMarkerId}
        radiusCircle={area}
        userPosition={position}
        onMarkerPress={setSelectedMarkerId}
        onBackgroundPress={clearSelection}
        onViewportChange={recordViewport}
        onLoadError={onLoadError}
      />
      <MapOverlay cornerButton={locateButton} panel={panel} {...uncoveredArea.overlayProps}>
        <MapTitleBar title={t(`kinds.${kind}.nearbyTitle`)}>
          <IconButton
            icon="list"
            backgroundColor="surface"
            label={t('nearby.showList')}
            onPress={onShowList}
          />
        </MapTitleBar>
        <RadiusControl selectedRadiusKm={area.radiusKm} onSelect={selectRadiusAtViewport} />
        {!hasSelection && <LocationBanner isFloating />}
        {hasUserMoved && !hasSelection && (
          <SearchAreaButton onPress={() => selectCenter(viewport.center)} />
        )}
      </MapOverlay>
    </>
  );
}
