import { hasCoordinates } from '@baeumgil/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { RADII } from '../../constants/layout.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { AppText } from '../common/AppText.jsx';
import { Icon } from '../common/Icon.jsx';
import { Touchable } from '../common/Touchable.jsx';
import { MapAttribution } from '../map/MapAttribution.jsx';
import { SinglePinMap } from '../map/SinglePinMap.jsx';

export const COVER_HEIGHT = 168;

// The content's rounded top corners cover this much of the cover's bottom edge.
const CONTENT_OVERLAP = RADII.extraLarge;

/** The map at the top of Details, or the kind's icon when there is no map to show. */
export function DetailsCover({ institution, onOpenMap }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const coverStyle = [styles.cover, { height: insets.top + COVER_HEIGHT, paddingTop: insets.top }];

  if (!hasCoordinates(institution) || hasMapFailed) {
    const { icon, tone } = KIND_APPEARANCES[institution.kind];
    return (
      <View
        style={[coverStyle, styles.placeholder, { backgroundColor: colors[`${tone}Container`] }]}
      >
        <Icon name={icon} size={52} color={tone} />
        <AppText variant="caption" color={tone}>
          {t(hasMapFailed ? 'map.failedTitle' : 'details.noCoordinates')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={coverStyle}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <SinglePinMap
          institution={institution}
          padding={{ top: insets.top, bottom: 0 }}
          isInteractive={false}
          onLoadError={() => setHasMapFailed(true)}
        />
      </View>
      <Touchable label={t('details.openMap')} onPress={onOpenMap} style={styles.mapButton}>
        <MapAttribution />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: -CONTENT_OVERLAP, paddingBottom: CONTENT_OVERLAP },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  mapButton: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingBottom: 4,
  },
});
