import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SCREEN_MARGIN, SHADOWS } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback.js';
import { AppTextInput } from '../common/AppTextInput.jsx';
import { Icon } from '../common/Icon.jsx';
import { IconButton } from '../common/IconButton.jsx';

const DEBOUNCE_DELAY_MS = 300;

/** Reports the trimmed text after a pause in typing. `onQueryChange` must have a stable identity. */
export function SearchField({ initialQuery, placeholder, onQueryChange }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef(null);
  const [text, setText] = useState(initialQuery);
  const reportQuery = useDebouncedCallback(onQueryChange, DEBOUNCE_DELAY_MS);

  function updateText(newText) {
    setText(newText);
    reportQuery(newText.trim());
  }

  function clearText() {
    inputRef.current.clear();
    updateText('');
    reportQuery.flush();
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={20} />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        text={text}
        onChangeText={updateText}
        onSubmitEditing={reportQuery.flush}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="outline"
          label={t('search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: SCREEN_MARGIN,
      marginBottom: 8,
      paddingLeft: 16,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.card,
    },
    input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: 8 },
  });
