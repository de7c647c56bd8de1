import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/common/AppText.jsx';
import { Chip } from '../components/common/Chip.jsx';
import { HorizontalScroller } from '../components/common/HorizontalScroller.jsx';
import { ComparisonTable } from '../components/favorites/ComparisonTable.jsx';
import { StateMessage } from '../components/feedback/StateMessage.jsx';
import { ScrollScreen } from '../components/navigation/ScrollScreen.jsx';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../constants/favoriteLimits.js';
import { useFavoriteSections } from '../hooks/useFavoriteSections.js';

export function CompareScreen() {
  const { t } = useTranslation();
  const { institutions } = useFavoriteSections();
  const [selectedIds, setSelectedIds] = useState(
    institutions.slice(0, MIN_COMPARED_COUNT).map(({ id }) => id),
  );
  const selectedInstitutions = institutions.filter(({ id }) => selectedIds.includes(id));
  const isSelectionFull = selectedInstitutions.length >= MAX_COMPARED_COUNT;

  return (
    <ScrollScreen title={t('compare.title')}>
      <AppText variant="subtitle" color="textSecondary">
        {t('compare.hint')}
      </AppText>
      <HorizontalScroller>
        {institutions.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            isSelected={selectedIds.includes(id)}
            isDisabled={isSelectionFull && !selectedIds.includes(id)}
            onPress={() => setSelectedIds(xor(selectedIds, [id]))}
          />
        ))}
      </HorizontalScroller>
      {selectedInstitutions.length >= MIN_COMPARED_COUNT ? (
        <ComparisonTable institutions={selectedInstitutions} />
      ) : (
        <StateMessage
          icon="git-compare"
          badgeIcon="add"
          title={t('compare.tooFewTitle')}
          description={t('compare.tooFewHint')}
        />
      )}
    </ScrollScreen>
  );
}
