import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { SCREEN_MARGIN } from '../../constants/layout.js';
import { useAppStore } from '../../context/StoresContext.js';
import { formatField, formatSpokenField, listFieldNames } from '../../helpers/institutionFields.js';
import { joinSpokenParts } from '../../helpers/joinParts.js';
import { useDistanceText } from '../../hooks/useDistanceText.js';
import { useFavorite } from '../../hooks/useFavorite.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { AppText } from '../common/AppText.jsx';
import { HorizontalScroller } from '../common/HorizontalScroller.jsx';
import { IconTile } from '../common/IconTile.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { Touchable } from '../common/Touchable.jsx';
import { FieldValue } from '../institution/FieldValue.jsx';

// Wide enough for a phone number; a table that exceeds the screen scrolls sideways.
const MIN_COLUMN_WIDTH = 116;

function ComparisonCell({ institution, fieldName }) {
  const { t } = useTranslation();
  const personalTexts = {
    distance: useDistanceText(institution),
    note: useFavorite(institution.id).favorite?.note || null,
  };
  const field =
    fieldName in personalTexts
      ? { label: t(`fields.${fieldName}`), text: personalTexts[fieldName] }
      : formatField(t, institution, fieldName);

  return (
    <View
      accessible
      aria-label={joinSpokenParts([institution.name, formatSpokenField(t, field)])}
      style={styles.cell}
    >
      <FieldValue field={field} variant="subtitle" />
    </View>
  );
}

function ColumnHeader({ institution }) {
  const { openDetails } = useViewNavigation();
  return (
    <Touchable
      label={institution.name}
      onPress={() => openDetails(institution)}
      style={[styles.cell, styles.columnHeader]}
    >
      <IconTile {...KIND_APPEARANCES[institution.kind]} />
      <AppText weight="bold">{institution.name}</AppText>
    </Touchable>
  );
}

export function ComparisonTable({ institutions }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const hasPosition = useAppStore('location', ({ position }) => position !== null);
  const width = Math.max(
    frame.width - 2 * SCREEN_MARGIN,
    institutions.length * MIN_COLUMN_WIDTH * fontScale,
  );
  const fieldNames = new Set([
    ...(hasPosition ? ['distance'] : []),
    'category',
    'ownership',
    ...listFieldNames(institutions.map(({ kind }) => kind)),
    'note',
  ]);

  return (
    <HorizontalScroller>
      <View style={{ width }}>
        <RowGroup>
          <View style={[styles.row, styles.cells]}>
            {institutions.map((institution) => (
              <ColumnHeader key={institution.id} institution={institution} />
            ))}
          </View>
          {[...fieldNames].map((fieldName) => (
            <View key={fieldName} style={styles.row}>
              <AppText role="heading" variant="caption" weight="semiBold" color="secondary">
                {t(`fields.${fieldName}`)}
              </AppText>
              <View style={styles.cells}>
                {institutions.map((institution) => (
                  <ComparisonCell
                    key={institution.id}
                    institution={institution}
                    fieldName={fieldName}
                  />
                ))}
              </View>
            </View>
          ))}
        </RowGroup>
      </View>
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  cells: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1 },
  columnHeader: { gap: 8, paddingTop: 4 },
});
