import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** A single choice among `options` (`{value, title}`). Large text reduces `columnCount`. */
export function OptionGrid({ options, selectedValue, columnCount, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const width = `${100 / Math.ceil(columnCount / Math.max(1, fontScale))}%`;

  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        return (
          <View key={value} style={[styles.cell, { width }]}>
            <Touchable
              role="radio"
              label={title}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {isSelected && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark" size={14} color="onPrimary" />
                </View>
              )}
              <AppText
                variant="subtitle"
                weight="semiBold"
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
    checkmark: { position: 'absolute', top: 3, left: 6 },
    selectedOption: { backgroundColor: colors.primary },
    title: { textAlign: 'center' },
  });
