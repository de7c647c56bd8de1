import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatAreaFilter,
  listDisabilityTypeNames,
  listLevelNames,
} from '../../helpers/filterText.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from '../common/AppText.jsx';
import { Tag } from '../common/Tag.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { UnlocatedRow } from './UnlocatedRow.jsx';

function getTitleKey(kind, { isRadiusEmpty, unlocated }) {
  if (!isRadiusEmpty) return 'nearby.countWithinRadius';
  // An institution without coordinates may still lie within the radius.
  return unlocated.length > 0 ? 'nearby.noPinWithinRadius' : `kinds.${kind}.noneWithinRadius`;
}

function getHintKey({ isRadiusEmpty, located }) {
  if (!isRadiusEmpty) return null;
  return located.length > 0 ? 'nearby.nearestHint' : 'nearby.noMatchHint';
}

/** Says how many institutions the radius holds, under which filters, and which have no pin. */
export function ResultSummary({ kind, filters, area, results, children }) {
  const { t } = useTranslation();
  const title = t(getTitleKey(kind, results), {
    radiusKm: area.radiusKm,
    count: results.located.length,
  });
  const hintKeys = [
    area.isFilteredDistrict && 'nearby.districtHint',
    getHintKey(results),
    results.hasUnconfirmedMatch && 'nearby.unconfirmedHint',
  ];
  const filterNames = [...listDisabilityTypeNames(t, filters), ...listLevelNames(t, filters)];
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <WrappingRow>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {filterNames.length > 0 && (
          <Tag tone="primary" text={t('nearby.activeFilters', { names: filterNames.join(', ') })} />
        )}
      </WrappingRow>
      {hintKeys.filter(Boolean).map((hintKey) => (
        <AppText key={hintKey} variant="subtitle" color="textSecondary">
          {t(hintKey, { area: formatAreaFilter(t, filters) })}
        </AppText>
      ))}
      {children}
      <UnlocatedRow institutions={results.unlocated} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingTop: 4 },
});
