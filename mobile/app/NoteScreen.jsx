import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../components/common/AppText.jsx';
import { TextButton } from '../components/common/TextButton.jsx';
import { Banner } from '../components/feedback/Banner.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { RADII, SCROLL_CONTENT_STYLE } from '../constants/layout.js';
import { MAX_BAR_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography.js';
import { useTheme, useThemedStyles } from '../context/AppearanceProvider.jsx';
import { useFavorite } from '../hooks/useFavorite.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

// All favorites share one storage row, which Android limits to 2 MB.
const MAX_NOTE_LENGTH = 2000;

/** Edits a favorite's note. Every change is saved at once, so leaving the view loses nothing. */
export function NoteScreen({ institutionId }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { closeView } = useViewNavigation();
  const { favorite, saveNote } = useFavorite(institutionId);
  const [{ name, note: initialNote }] = useState(favorite);
  const [isTooLong, setIsTooLong] = useState(false);

  // The favorite can be removed from another tab while this view stays mounted.
  const isRemoved = !favorite;
  useEffect(() => {
    if (isRemoved) closeView();
  }, [isRemoved, closeView]);

  function updateNote(text) {
    setIsTooLong(text.length > MAX_NOTE_LENGTH);
    saveNote(text.slice(0, MAX_NOTE_LENGTH).trim());
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <ScreenHeader title={t('note.title')}>
          <TextButton title={t('note.done')} isDisabled={isTooLong} onPress={closeView} />
        </ScreenHeader>
        <View style={styles.content}>
          <View>
            <AppText
              variant="headline"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {name}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('note.privacyHint')}
            </AppText>
          </View>
          {isTooLong && (
            <Banner
              icon="alert-circle-outline"
              message={t('note.tooLong', { maxLength: MAX_NOTE_LENGTH })}
            />
          )}
          <TextInput
            multiline
            autoFocus={initialNote === ''}
            aria-label={t('note.inputLabel', { name })}
            placeholder={t('note.prompt')}
            placeholderTextColor={colors.textSecondary}
            defaultValue={initialNote}
            onChangeText={updateNote}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            style={styles.input}
          />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { flex: 1 },
    content: { ...SCROLL_CONTENT_STYLE, flexShrink: 1 },
    input: {
      ...TEXT_VARIANTS.body,
      flex: 1,
      padding: 16,
      textAlignVertical: 'top',
      color: colors.text,
      borderRadius: RADII.large,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
