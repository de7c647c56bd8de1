import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** A single choice among `options` (`{value, title}`). */
export function OptionGrid({ options, selectedValue, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const columnCount = useHasLargeText() ? 2 : 3;

  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        return (
          <View key={value} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Touchable
              role="radio"
              label={title}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText
                variant="subtitle"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'onPrimary' : 'text'}
                style={styles.title}
              >
                {title}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
    cell: { padding: 4 },
    option: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 4,
      borderRadius: RADII.medium,
      backgroundColor: colors.surfaceMuted,
    },
    selectedOption: { backgroundColor: colors.primary },
    title: { textAlign: 'center' },
  });
