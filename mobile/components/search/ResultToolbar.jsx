import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { formatAreaFilter, listLevelNames } from '../../helpers/filterText.js';
import { joinVisibleParts } from '../../helpers/joinParts.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from '../common/AppText.jsx';
import { Icon } from '../common/Icon.jsx';
import { Touchable } from '../common/Touchable.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';

function FilterButton({ filters, onPress }) {
  const { t } = useTranslation();
  const summary = joinVisibleParts([formatAreaFilter(t, filters), ...listLevelNames(t, filters)]);
  const color = filters.region || filters.levels.length > 0 ? 'primary' : 'textSecondary';
  return (
    <Touchable label={t('filters.open', { summary })} onPress={onPress} style={styles.filterButton}>
      <Icon name="options-outline" size={18} color={color} />
      <AppText variant="subtitle" weight="semiBold" color={color}>
        {summary}
      </AppText>
      <Icon name="chevron-down" size={16} color={color} />
    </Touchable>
  );
}

/** The result count and sort order, and with `onOpenFilters` the button of the filter sheet. */
export function ResultToolbar({ results, filters, onOpenFilters }) {
  const { t } = useTranslation();
  const { totalCount, isSortedByDistance, isOffline } = results;
  const detailText = joinVisibleParts([
    totalCount > 0 && t(isSortedByDistance ? 'search.byDistance' : 'search.byName'),
    isOffline && t('search.offline'),
  ]);
  useAnnouncement(t('search.resultCount', { count: totalCount }));

  return (
    <WrappingRow style={styles.toolbar}>
      <AppText variant="subtitle" color="textSecondary">
        <AppText variant="subtitle" weight="bold">
          {t('search.shortResultCount', { count: totalCount })}
        </AppText>
        {detailText && ` · ${detailText}`}
      </AppText>
      {onOpenFilters && <FilterButton filters={filters} onPress={onOpenFilters} />}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: TOUCH_TARGET_SIZE,
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  filterButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
