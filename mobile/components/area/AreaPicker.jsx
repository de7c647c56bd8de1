import { listDistricts } from '@baeumgil/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useSearchIndex } from '../../hooks/useSearchIndex.js';
import { AppText } from '../common/AppText.jsx';
import { OptionGrid } from '../common/OptionGrid.jsx';
import { TextButton } from '../common/TextButton.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { RegionGrid } from './RegionGrid.jsx';

function DistrictGrid({ region, district, filteredKind, onSelect }) {
  const { t } = useTranslation();
  const searchIndex = useSearchIndex();
  const districts = useMemo(
    () => listDistricts(searchIndex, region, filteredKind),
    [searchIndex, region, filteredKind],
  );
  const options = districts.map((name) => ({ value: name, title: name }));
  if (filteredKind) options.unshift({ value: null, title: t('area.wholeRegion') });
  useAnnouncement(t('area.chooseDistrict'));
  return (
    <OptionGrid options={options} selectedValue={district} columnCount={3} onSelect={onSelect} />
  );
}

/**
 * Picks a region and then one of its districts. As the filter of `filteredKind`, both steps offer
 * "all", and only districts with an institution of that kind are listed.
 */
export function AreaPicker({ area: { region, district }, filteredKind, onChange }) {
  const { t } = useTranslation();
  const selectRegion = (code) => onChange({ region: code, district: null });

  return (
    <>
      <WrappingRow style={styles.header}>
        <AppText role="heading" variant="headline">
          {region ? t(`regions.${region}`) : t('area.region')}
        </AppText>
        {region && <TextButton title={t('area.changeRegion')} onPress={() => selectRegion(null)} />}
      </WrappingRow>
      {region ? (
        <DistrictGrid
          region={region}
          district={district}
          filteredKind={filteredKind}
          onSelect={(name) => onChange({ region, district: name })}
        />
      ) : (
        <RegionGrid
          selectedRegion={null}
          hasNationwideOption={Boolean(filteredKind)}
          onSelect={selectRegion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    alignContent: 'center',
    justifyContent: 'space-between',
    marginRight: -12,
    marginBottom: -12,
  },
});
