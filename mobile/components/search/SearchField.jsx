import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADII, SCREEN_MARGIN, SHADOWS } from '../../constants/layout.js';
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE, TEXT_VARIANTS } from '../../constants/typography.js';
import { useTheme, useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback.js';
import { Icon } from '../common/Icon.jsx';
import { IconButton } from '../common/IconButton.jsx';

const DEBOUNCE_DELAY_MS = 300;

/** Reports the trimmed text after a pause in typing. `onQueryChange` must have a stable identity. */
export function SearchField({ initialQuery, placeholder, onQueryChange }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef(null);
  const [hasText, setHasText] = useState(initialQuery !== '');
  const reportQuery = useDebouncedCallback(onQueryChange, DEBOUNCE_DELAY_MS);

  function updateText(text) {
    setHasText(text !== '');
    reportQuery(text.trim());
  }

  function clearText() {
    inputRef.current.clear();
    updateText('');
    reportQuery.flush();
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={20} />
      {/* Uncontrolled: a `value` or `maxLength` prop can break Hangul composition on iOS. */}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        defaultValue={initialQuery}
        onChangeText={updateText}
        onSubmitEditing={reportQuery.flush}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
      />
      {hasText && (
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
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 8,
      color: colors.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: TEXT_VARIANTS.body.fontSize,
    },
  });
