import { listInstitutions } from '@baeumgil/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { RADII } from '../../constants/layout.js';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useAppStore } from '../../context/StoresContext.js';
import { joinSpokenParts } from '../../helpers/joinParts.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { Chevron } from '../common/Chevron.jsx';
import { IconTile } from '../common/IconTile.jsx';
import { Touchable } from '../common/Touchable.jsx';

// In a narrower window, scaled by the text size, the count goes below the description.
const MIN_WIDE_LAYOUT_WIDTH = 375;

export function KindCard({ kind }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { openView } = useViewNavigation();
  const count = useAppStore('dataset', ({ status, searchIndex }) =>
    status === 'ready' ? listInstitutions(searchIndex, kind).length : null,
  );
  const { icon, tone } = KIND_APPEARANCES[kind];
  const title = t(`kinds.${kind}.title`);
  const description = t(`kinds.${kind}.description`);
  const countText = count === null ? null : t('home.institutionCount', { count });
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH * fontScale;

  const countLabel = countText ? (
    <AppText variant="subtitle" weight="semiBold" color={tone}>
      {countText}
    </AppText>
  ) : (
    <View style={styles.countSkeleton} />
  );

  return (
    <Card>
      <Touchable
        label={joinSpokenParts([title, description, countText ?? t('dataset.loading')])}
        onPress={() => openView('search', { kind })}
        style={styles.card}
      >
        {!hasLargeText && <IconTile icon={icon} tone={tone} isLarge />}
        <View style={styles.text}>
          <AppText variant="headline" weight="bold">
            {title}
          </AppText>
          <AppText variant="subtitle" color="textSecondary">
            {description}
          </AppText>
          {!isWide && countLabel}
        </View>
        {isWide && countLabel}
        <Chevron />
      </Touchable>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
    text: { flex: 1, gap: 2 },
    countSkeleton: {
      width: 44,
      height: 16,
      borderRadius: RADII.small,
      backgroundColor: colors.surfaceMuted,
    },
  });
