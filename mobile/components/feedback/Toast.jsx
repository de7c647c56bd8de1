import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useVisibleToast } from '../../hooks/useVisibleToast.js';
import { AppText } from '../common/AppText.jsx';
import { TextButton } from '../common/TextButton.jsx';

export function Toast({ bottomOffset }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const toast = useVisibleToast();
  if (!toast) return null;

  return (
    <View style={[styles.toast, { bottom: bottomOffset }]}>
      <AppText variant="subtitle" color="inverseText" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.canUndo && (
        <TextButton title={t('common.undo')} color="inversePrimary" onPress={toast.undoRemovals} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: 16,
      right: 16,
      minHeight: 52,
      marginBottom: 12,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 4,
      borderRadius: RADII.medium,
      backgroundColor: colors.inverseBackground,
      boxShadow: SHADOWS.floating,
    },
    message: { flex: 1, padding: 12 },
  });
