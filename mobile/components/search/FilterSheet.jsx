import { SCHOOL_LEVELS } from '@baeumgil/core';
import xor from 'lodash/xor.js';
import { useTranslation } from 'react-i18next';

import { AreaPicker } from '../area/AreaPicker.jsx';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { Chip } from '../common/Chip.jsx';
import { ModalSheet } from '../common/ModalSheet.jsx';
import { TextButton } from '../common/TextButton.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';

/** Edits the school level and area. Each change applies at once through `onChange(changedFilters)`. */
export function FilterSheet({ kind, filters, resultCount, onChange, onClose }) {
  const { t } = useTranslation();

  const resetButton = (
    <TextButton
      title={t('filters.reset')}
      isInBar
      isDisabled={!filters.region && filters.levels.length === 0}
      onPress={() => onChange({ levels: [], region: null, district: null })}
    />
  );
  const footer = (
    <Button title={t('filters.showResults', { count: resultCount })} onPress={onClose} />
  );

  return (
    <ModalSheet
      title={t('filters.title')}
      headerAction={resetButton}
      footer={footer}
      onClose={onClose}
    >
      {kind === 'class' && (
        <>
          <AppText role="heading" variant="headline">
            {t('filters.level')}
          </AppText>
          <WrappingRow>
            {SCHOOL_LEVELS.map((level) => (
              <Chip
                key={level}
                title={t(`categories.${level}`)}
                isSelected={filters.levels.includes(level)}
                onPress={() => onChange({ levels: xor(filters.levels, [level]) })}
              />
            ))}
          </WrappingRow>
        </>
      )}
      <AreaPicker area={filters} kind={kind} isOptional onChange={onChange} />
    </ModalSheet>
  );
}
