import { DISABILITY_TYPES } from '@baeumgil/core';
import xor from 'lodash/xor.js';
import { useTranslation } from 'react-i18next';

import { Chip } from '../common/Chip.jsx';
import { HorizontalScroller } from '../common/HorizontalScroller.jsx';

export function DisabilityChips({ selectedTypes, onChange }) {
  const { t } = useTranslation();
  return (
    <HorizontalScroller>
      {DISABILITY_TYPES.map((type) => (
        <Chip
          key={type}
          title={t(`disabilityChips.${type}`)}
          label={t(`disabilityAreas.${type}`)}
          isSelected={selectedTypes.includes(type)}
          onPress={() => onChange(xor(selectedTypes, [type]))}
        />
      ))}
    </HorizontalScroller>
  );
}
