import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useAppStore } from '../../context/StoresContext.js';
import { useToastLifetime } from '../../hooks/useToastLifetime.js';
import { AppText } from '../common/AppText.jsx';
import { TextButton } from '../common/TextButton.jsx';

function Toast({ text, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.toast}>
      <AppText variant="subtitle" color="inverseText" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

function MessageToast({ message, onDismiss }) {
  const { t } = useTranslation();
  const text = t(message.key);
  useToastLifetime({ content: message, announcement: text, onTimeout: onDismiss });
  return <Toast text={text} />;
}

function UndoToast({ removedFavorites, onDismiss }) {
  const { t } = useTranslation();
  const restoreFavorites = useAppStore('favorites', (store) => store.restoreFavorites);
  const text = t('favorites.removed', { count: removedFavorites.length });
  const announcement = t('favorites.undoAnnouncement', { message: text });
  useToastLifetime({ content: removedFavorites, announcement, onTimeout: onDismiss });

  function undoRemovals() {
    restoreFavorites(removedFavorites);
    onDismiss();
  }

  return (
    <Toast text={text}>
      <TextButton title={t('common.undo')} color="inversePrimary" onPress={undoRemovals} />
    </Toast>
  );
}

export function Toasts({ bottomOffset }) {
  const styles = useThemedStyles(createStyles);
  const { message, removedFavorites, dismissToast, dismissUndoToast } = useAppStore('toast');
  return (
    <View style={[styles.toasts, { bottom: bottomOffset }]}>
      {message && <MessageToast message={message} onDismiss={dismissToast} />}
      {removedFavorites.length > 0 && (
        <UndoToast removedFavorites={removedFavorites} onDismiss={dismissUndoToast} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toasts: { position: 'absolute', left: 16, right: 16, gap: 8, marginBottom: 12 },
    toast: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 4,
      borderRadius: RADII.medium,
      backgroundColor: colors.inverseBackground,
      boxShadow: SHADOWS.floating,
    },
    text: { flex: 1, padding: 12 },
  });
