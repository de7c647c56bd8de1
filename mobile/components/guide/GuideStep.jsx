import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from '../common/AppText.jsx';
import { IconTile } from '../common/IconTile.jsx';

export function GuideStep({ icon, title, description, isLast }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={styles.step}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone="primary" />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="subtitle" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: 12 },
    rail: { alignItems: 'center' },
    connector: {
      flex: 1,
      width: 2,
      marginVertical: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.border,
    },
    text: { flex: 1, gap: 2 },
    spacedText: { paddingBottom: 20 },
  });
