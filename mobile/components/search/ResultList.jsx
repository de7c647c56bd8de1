import { hasActiveFilter } from '@baeumgil/core';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CARD_GAP, SCROLL_CONTENT_STYLE } from '../../constants/layout.js';
import { buildResultItems } from '../../helpers/resultItems.js';
import { Button } from '../common/Button.jsx';
import { TextButton } from '../common/TextButton.jsx';
import { InstitutionRow } from '../institution/InstitutionRow.jsx';
import { MAP_BUTTON_CLEARANCE } from './MapButton.jsx';
import { ResultSectionHeading } from './ResultSectionHeading.jsx';

const PAGE_SIZE = 50;
// Screen heights of rows to keep mounted; the default of 21 makes each new query render 150 rows.
const WINDOW_SIZE = 7;

/** Lists `results` in pages: on scroll without a query or filter, otherwise on "Show more". */
export function ResultList({
  kind,
  query,
  filters,
  results,
  header,
  emptyState,
  onIncludeUnconfirmed,
}) {
  const { t } = useTranslation();
  const { sections, totalCount, hiddenUnconfirmedCount } = results;
  const listRef = useRef(null);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  // Including the unconfirmed schools extends the list, so it keeps the pages and scroll offset.
  const { shouldIncludeUnconfirmedSchools, ...narrowingFilters } = filters;
  const searchKey = JSON.stringify([query, narrowingFilters]);
  const hasNextPage = rowCount < totalCount;
  const isFiltered = query !== '' || hasActiveFilter(filters);
  const showNextPage = () => setRowCount(rowCount + PAGE_SIZE);

  useEffect(() => {
    setRowCount(PAGE_SIZE);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  const items = useMemo(() => buildResultItems(sections, rowCount), [sections, rowCount]);
  const renderItem = useCallback(
    ({ item }) =>
      item.section ? (
        <ResultSectionHeading kind={kind} section={item.section} />
      ) : (
        <InstitutionRow institution={item.institution} query={query} />
      ),
    [kind, query],
  );

  const footer = (
    <View style={[styles.footer, totalCount > 0 && styles.footerUnderMapButton]}>
      {isFiltered && hasNextPage && (
        <Button
          title={t('search.showMore', { rowCount, totalCount })}
          variant="tonal"
          onPress={showNextPage}
        />
      )}
      {hiddenUnconfirmedCount > 0 && !hasNextPage && (
        <TextButton
          title={t('search.includeUnconfirmed', { count: hiddenUnconfirmedCount })}
          onPress={onIncludeUnconfirmed}
        />
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      testID="search-results"
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      onEndReached={!isFiltered && hasNextPage ? showNextPage : undefined}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={SCROLL_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -CARD_GAP },
  footer: { gap: CARD_GAP },
  footerUnderMapButton: { paddingBottom: MAP_BUTTON_CLEARANCE },
});
