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

function DistrictGrid({ region, district, hasWholeRegionOption, onSelect }) {
  const { t } = useTranslation();
  const searchIndex = useSearchIndex();
  const districts = useMemo(() => listDistricts(searchIndex, region), [searchIndex, region]);
  const options = districts.map((name) => ({ value: name, title: name }));
  if (hasWholeRegionOption) options.unshift({ value: null, title: t('area.wholeRegion') });
  useAnnouncement(t('area.chooseDistrict'));
  return (
    <OptionGrid options={options} selectedValue={district} columnCount={3} onSelect={onSelect} />
  );
}

/** Picks a region and then one of its districts. With `isOptional`, both offer "all". */
export function AreaPicker({ area: { region, district }, isOptional, onChange }) {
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
          hasWholeRegionOption={isOptional}
          onSelect={(name) => onChange({ region, district: name })}
        />
      ) : (
        <RegionGrid
          selectedRegion={null}
          hasNationwideOption={isOptional}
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
