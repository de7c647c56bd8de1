import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { FocusScope } from '../../context/FocusScope.jsx';
import { useIsViewVisible } from '../../context/ViewContext.js';
import { Heading } from './Heading.jsx';
import { IconButton } from './IconButton.jsx';
import { SheetPanel } from './SheetPanel.jsx';

/** A modal bottom sheet, open while mounted. Its content scrolls; `footer` stays in view. */
export function ModalSheet({ title, headerAction, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A notification tap can cover the view that owns the sheet.
  const isViewVisible = useIsViewVisible();

  const header = (
    <View style={styles.header}>
      <Heading style={styles.title} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Heading>
      {headerAction}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <Modal
      visible={isViewVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top + SCREEN_MARGIN }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <FocusScope>
          <SheetPanel header={header} onClose={onClose} style={{ paddingBottom: insets.bottom }}>
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </SheetPanel>
        </FocusScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SCREEN_MARGIN,
      paddingRight: 8,
      paddingVertical: 4,
    },
    title: { flex: 1 },
    content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
    footer: {
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: 12,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
