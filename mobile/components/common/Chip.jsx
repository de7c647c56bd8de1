import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

export function Chip({ title, label = title, isSelected, ...touchableProps }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
        <AppText
          variant="subtitle"
          numberOfLines={1}
          weight={isSelected ? 'semiBold' : 'regular'}
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    touchTarget: { paddingVertical: 4 },
    chip: {
      maxWidth: 280,
      minHeight: 40,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingHorizontal: 16,
      paddingVertical: 4,
      borderRadius: RADII.extraLarge,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
