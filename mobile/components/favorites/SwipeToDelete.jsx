import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADII } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { PressSuppressionContext } from '../../context/PressSuppressionContext.js';
import { AppText } from '../common/AppText.jsx';
import { Icon } from '../common/Icon.jsx';
import { Touchable } from '../common/Touchable.jsx';

/** Reveals a Delete button, labelled `deleteLabel`, when `children` are swiped to the left. */
export function SwipeToDelete({ deleteLabel, onDelete, children }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  const renderDeleteButton = () => (
    <View aria-hidden={!isOpen} style={styles.action}>
      <View style={styles.actionBackground} />
      <Touchable label={deleteLabel} onPress={onDelete} style={styles.deleteButton}>
        <Icon name="trash" color="onPrimary" />
        <AppText
          variant="caption"
          weight="semiBold"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('favorites.delete')}
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteButton}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      <PressSuppressionContext value={isOpen}>{children}</PressSuppressionContext>
    </ReanimatedSwipeable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { borderRadius: RADII.large },
    action: { width: 84 },
    // Extends under the row so that the row's rounded corners have the color behind them.
    actionBackground: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: -RADII.large,
      backgroundColor: colors.danger,
    },
    deleteButton: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  });
