import { EMPTY_FILTERS } from '@baeumgil/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/common/IconButton.jsx';
import { DatasetGate } from '../components/feedback/DatasetGate.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { DisabilityChips } from '../components/search/DisabilityChips.jsx';
import { EmptyResults } from '../components/search/EmptyResults.jsx';
import { FilterSheet } from '../components/search/FilterSheet.jsx';
import { MapButton } from '../components/search/MapButton.jsx';
import { ResultList } from '../components/search/ResultList.jsx';
import { ResultToolbar } from '../components/search/ResultToolbar.jsx';
import { SearchField } from '../components/search/SearchField.jsx';
import { useAccessibilityPreferences } from '../context/AccessibilityProvider.jsx';
import { useAppStore } from '../context/StoresContext.js';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useSearchResults } from '../hooks/useSearchResults.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

export function SearchScreen({ kind, initialQuery = '' }) {
  const { t } = useTranslation();
  const { openView } = useViewNavigation();
  const [query, setQuery] = useState(initialQuery);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const search = { kind, query, filters };
  const results = useSearchResults(search);
  const isDatasetReady = useAppStore('dataset', ({ status }) => status === 'ready');
  const hasFilters = kind !== 'center';
  const updateFilters = (changedFilters) => setFilters({ ...filters, ...changedFilters });
  const openNearby = () => openView('nearby', { kind, filters });

  // A floating button comes after every row for a screen reader, and hides rows when space is short.
  const { isScreenReaderEnabled } = useAccessibilityPreferences();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLargeText = useHasLargeText();
  const isMapButtonFloating =
    results.totalCount > 0 && !isScreenReaderEnabled && !isKeyboardVisible && !hasLargeText;

  const listHeader = (
    <>
      {hasFilters && (
        <DisabilityChips
          selectedTypes={filters.disabilityTypes}
          onChange={(disabilityTypes) =>
            updateFilters({ disabilityTypes, shouldIncludeUnconfirmedSchools: false })
          }
        />
      )}
      <ResultToolbar
        results={results}
        filters={filters}
        onOpenFilters={hasFilters ? () => setIsFilterSheetOpen(true) : undefined}
      />
    </>
  );
  const emptyState = (
    <EmptyResults
      {...search}
      hasUnfilteredMatch={results.hasUnfilteredMatch}
      onClearFilters={() => setFilters(EMPTY_FILTERS)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t(`kinds.${kind}.title`)}>
        {isDatasetReady && !isMapButtonFloating && (
          <IconButton icon="map-outline" label={t('actions.map')} onPress={openNearby} />
        )}
      </ScreenHeader>
      <SearchField
        initialQuery={initialQuery}
        placeholder={t(`kinds.${kind}.searchPlaceholder`)}
        onQueryChange={setQuery}
      />
      <DatasetGate hasChips={hasFilters}>
        <ResultList
          {...search}
          results={results}
          header={listHeader}
          emptyState={emptyState}
          onIncludeUnconfirmed={() => updateFilters({ shouldIncludeUnconfirmedSchools: true })}
        />
        {isMapButtonFloating && <MapButton onPress={openNearby} />}
      </DatasetGate>
      {isFilterSheetOpen && (
        <FilterSheet
          kind={kind}
          filters={filters}
          resultCount={results.totalCount}
          onChange={updateFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
