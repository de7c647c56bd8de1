import { listDistricts } from '@baeumgil/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useFocusOnChange } from '../../hooks/useFocusOnChange.js';
import { useSearchIndex } from '../../hooks/useSearchIndex.js';
import { AppText } from '../common/AppText.jsx';
import { OptionGrid } from '../common/OptionGrid.jsx';
import { TextButton } from '../common/TextButton.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { RegionGrid } from './RegionGrid.jsx';

function DistrictGrid({ region, district, kind, isOptional, onSelect }) {
  const { t } = useTranslation();
  const searchIndex = useSearchIndex();
  const districts = useMemo(
    () => listDistricts(searchIndex, region, kind),
    [searchIndex, region, kind],
  );
  const options = districts.map((name) => ({ value: name, title: name }));
  if (isOptional) options.unshift({ value: null, title: t('area.wholeRegion') });
  return <OptionGrid options={options} selectedValue={district} onSelect={onSelect} />;
}

/**
 * Picks a region and then one of its districts. With `isOptional`, both steps offer "all".
 * With `kind`, only districts with an institution of that kind are listed.
 */
export function AreaPicker({ area: { region, district }, kind, isOptional, onChange }) {
  const { t } = useTranslation();
  const headingRef = useFocusOnChange(region);
  const selectRegion = (code) => onChange({ region: code, district: null });

  return (
    <>
      <WrappingRow style={styles.header}>
        <AppText ref={headingRef} accessible role="heading" variant="headline">
          {region ? t(`regions.${region}`) : t('area.region')}
        </AppText>
        {region && <TextButton title={t('area.changeRegion')} onPress={() => selectRegion(null)} />}
      </WrappingRow>
      {region ? (
        <DistrictGrid
          region={region}
          district={district}
          kind={kind}
          isOptional={isOptional}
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
