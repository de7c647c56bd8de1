import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from '../common/AppText.jsx';

function getHintKey({ isRadiusEmpty, located }) {
  if (!isRadiusEmpty) return null;
  return located.length > 0 ? 'nearby.nearestHint' : 'nearby.noMatchHint';
}

/** Says how many institutions the radius holds, or that the listed ones lie outside it. */
export function ResultSummary({ kind, radiusKm, results }) {
  const { t } = useTranslation();
  const title = results.isRadiusEmpty
    ? t(`kinds.${kind}.noneWithinRadius`, { radiusKm })
    : t('nearby.countWithinRadius', { radiusKm, count: results.located.length });
  const hintKeys = [getHintKey(results), results.hasUnconfirmedMatch && 'nearby.unconfirmedHint'];
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {hintKeys.filter(Boolean).map((hintKey) => (
        <AppText key={hintKey} variant="subtitle" color="textSecondary">
          {t(hintKey)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingTop: 4 },
});
