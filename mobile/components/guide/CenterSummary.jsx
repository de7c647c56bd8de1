import { StyleSheet, View } from 'react-native';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { AppText } from '../common/AppText.jsx';
import { IconTile } from '../common/IconTile.jsx';
import { FavoriteStar } from '../institution/FavoriteStar.jsx';
import { InstitutionActions } from '../institution/InstitutionActions.jsx';
import { LocationLine } from '../institution/LocationLine.jsx';

export function CenterSummary({ institution: center }) {
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <IconTile {...KIND_APPEARANCES.center} isLarge />
        <FavoriteStar institution={center} />
      </View>
      <AppText role="heading" variant="title">
        {center.name}
      </AppText>
      <LocationLine institution={center} addressText={center.address} />
      {center.phone && (
        <AppText selectable weight="semiBold">
          {center.phone}
        </AppText>
      )}
      <InstitutionActions institution={center} mainAction="call" />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, padding: 16 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginRight: -8,
    marginBottom: 8,
  },
});
