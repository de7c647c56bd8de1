import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS, TAB_BAR_OVERLAP } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useAppStore } from '../../context/StoresContext.js';
import { TabBarItem } from './TabBarItem.jsx';

export function TabBar({ state, descriptors, navigation, insets, onHeightChange }) {
  const styles = useThemedStyles(createStyles);
  const popToIndex = useAppStore('navigation', (store) => store.popToIndex);

  return (
    <View
      role="tablist"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.tabBar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        return (
          <TabBarItem
            key={key}
            tabName={name}
            title={descriptors[key].options.title}
            isSelected={isSelected}
            onPress={() => (isSelected ? popToIndex(name, 0) : navigation.navigate(name))}
          />
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tabBar: {
      flexDirection: 'row',
      marginTop: -TAB_BAR_OVERLAP,
      borderTopLeftRadius: RADII.extraLarge,
      borderTopRightRadius: RADII.extraLarge,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.panel,
    },
  });
