import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText.jsx';
import { Button } from '../components/common/Button.jsx';
import { FullScreenState } from '../components/feedback/FullScreenState.jsx';
import { LocationLine } from '../components/institution/LocationLine.jsx';
import { MapOverlay } from '../components/map/MapOverlay.jsx';
import { MapPanel } from '../components/map/MapPanel.jsx';
import { MapTitleBar } from '../components/map/MapTitleBar.jsx';
import { SinglePinMap } from '../components/map/SinglePinMap.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { useCopyText } from '../hooks/useCopyText.js';

const MAP_PADDING = { top: 100, bottom: 160 };

export function InstitutionMapScreen({ institution }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const copyAction = {
    title: t('map.copyAddress'),
    icon: 'copy-outline',
    onPress: () => copyText(institution.address),
  };

  if (hasMapFailed) {
    return (
      <Screen>
        <ScreenHeader title={t('actions.map')} />
        <FullScreenState
          icon="map"
          badgeIcon="alert"
          title={t('map.failedTitle')}
          description={institution.address}
          action={copyAction}
        />
      </Screen>
    );
  }

  const panel = (
    <MapPanel>
      <AppText variant="headline" weight="bold" style={styles.name}>
        {institution.name}
      </AppText>
      <LocationLine institution={institution} addressText={institution.address} />
      <Button variant="tonal" style={styles.copyButton} {...copyAction} />
    </MapPanel>
  );

  return (
    <>
      <SinglePinMap
        institution={institution}
        padding={MAP_PADDING}
        onLoadError={() => setHasMapFailed(true)}
      />
      <MapOverlay panel={panel}>
        <MapTitleBar title={t('actions.map')} />
      </MapOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 8 },
  copyButton: { marginTop: 12 },
});
