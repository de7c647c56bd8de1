import { Platform, StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { TABS } from '../../constants/tabs.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from '../common/AppText.jsx';
import { SelectableIcon } from '../common/SelectableIcon.jsx';
import { Touchable } from '../common/Touchable.jsx';

// VoiceOver has no trait for the "tab" role and would announce the item as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBarItem({ tabName, title, isSelected, onPress }) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <SelectableIcon name={TABS[tabName].icon} isSelected={isSelected} color={color} />
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 6 },
    dot: { width: 5, height: 5 },
    selectedDot: { borderRadius: RADII.pill, backgroundColor: colors.primary },
  });
