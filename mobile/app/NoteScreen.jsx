import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText.jsx';
import { AppTextInput } from '../components/common/AppTextInput.jsx';
import { TextButton } from '../components/common/TextButton.jsx';
import { Banner } from '../components/feedback/Banner.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { MAX_NOTE_LENGTH } from '../constants/favoriteLimits.js';
import { RADII, SCROLL_CONTENT_STYLE } from '../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../constants/typography.js';
import { useThemedStyles } from '../context/AppearanceProvider.jsx';
import { useFavorite } from '../hooks/useFavorite.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

/** Edits a favorite's note. Each change within the length limit is saved at once. */
export function NoteScreen({ institutionId }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { closeView } = useViewNavigation();
  const { favorite, saveNote } = useFavorite(institutionId);
  const [{ name, note: initialNote }] = useState(favorite);
  const [text, setText] = useState(initialNote);
  const [isTooLong, setIsTooLong] = useState(false);

  // The favorite can be removed from another tab while this view stays mounted.
  const isRemoved = !favorite;
  useEffect(() => {
    if (isRemoved) closeView();
  }, [isRemoved, closeView]);

  function updateNote(newText) {
    setText(newText);
    const isSaved = saveNote(newText);
    setIsTooLong(!isSaved);
  }

  return (
    <Screen>
      <ScreenHeader title={t('note.title')}>
        <TextButton title={t('note.done')} isInBar isDisabled={isTooLong} onPress={closeView} />
      </ScreenHeader>
      <View style={styles.content}>
        <View>
          <AppText variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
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
        <AppTextInput
          multiline
          autoFocus={initialNote === ''}
          aria-label={t('note.inputLabel', { name })}
          placeholder={t('note.prompt')}
          text={text}
          onChangeText={updateNote}
          style={styles.input}
        />
      </View>
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { ...SCROLL_CONTENT_STYLE, flexShrink: 1 },
    input: {
      flex: 1,
      padding: 16,
      textAlignVertical: 'top',
      borderRadius: RADII.large,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
