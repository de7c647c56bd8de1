import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CARD_GAP, SCROLL_CONTENT_STYLE } from '../../constants/layout.js';
import { IconButton } from '../common/IconButton.jsx';
import { Banner } from '../feedback/Banner.jsx';
import { InstitutionRow } from '../institution/InstitutionRow.jsx';
import { Screen } from '../navigation/Screen.jsx';
import { ScreenHeader } from '../navigation/ScreenHeader.jsx';
import { LocationBanner } from './LocationBanner.jsx';
import { RadiusControl } from './RadiusControl.jsx';
import { ResultSummary } from './ResultSummary.jsx';

const renderRow = ({ item }) => <InstitutionRow institution={item} />;

export function NearbyList({ kind, filters, nearbyArea, results, hasMapFailed, onShowMap }) {
  const { t } = useTranslation();
  const { area, selectRadius } = nearbyArea;

  const header = (
    <View style={styles.header}>
      <RadiusControl selectedRadiusKm={area.radiusKm} onSelect={selectRadius} />
      {hasMapFailed && <Banner icon="map-outline" message={t('nearby.mapFailed')} />}
      <LocationBanner />
      <ResultSummary kind={kind} filters={filters} area={area} results={results} />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t(`kinds.${kind}.nearbyTitle`)}>
        <IconButton icon="map-outline" label={t('nearby.showMap')} onPress={onShowMap} />
      </ScreenHeader>
      <FlatList
        data={results.located}
        renderItem={renderRow}
        ListHeaderComponent={header}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingTop: 8 },
});
