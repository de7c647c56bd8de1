import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, RADII, SCREEN_MARGIN } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { Card } from '../common/Card.jsx';

const TITLE_WIDTHS = ['45%', '60%', '38%', '52%', '48%', '56%'];

export function SkeletonRows({ hasChips }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('dataset.loading')} style={styles.list}>
      {hasChips && <View style={[styles.bar, styles.chipBar]} />}
      <View style={[styles.bar, styles.countBar]} />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <View style={[styles.bar, { width }]} />
          <View style={[styles.bar, styles.addressBar]} />
          <View style={[styles.bar, styles.tagBar]} />
        </Card>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { flex: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
    row: { gap: 10, padding: 16 },
    bar: { height: 20, borderRadius: RADII.small, backgroundColor: colors.surfaceMuted },
    chipBar: { height: 36, borderRadius: RADII.pill },
    countBar: { width: '32%', marginTop: 16 },
    addressBar: { width: '72%', height: 14 },
    tagBar: { width: '28%' },
  });
