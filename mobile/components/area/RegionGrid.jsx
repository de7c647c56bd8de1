import { useTranslation } from 'react-i18next';

import { REGION_DISPLAY_ORDER } from '../../constants/regionDisplayOrder.js';
import { OptionGrid } from '../common/OptionGrid.jsx';

/** The 17 regions. `hasNationwideOption` adds an option whose value is null. */
export function RegionGrid({ selectedRegion, hasNationwideOption, onSelect }) {
  const { t } = useTranslation();
  const options = REGION_DISPLAY_ORDER.map((code) => ({
    value: code,
    title: t(`regions.${code}`),
  }));
  if (hasNationwideOption) options.unshift({ value: null, title: t('area.nationwide') });
  return (
    <OptionGrid
      options={options}
      selectedValue={selectedRegion}

      onSelect={onSelect}
    />
  );
}
