import { useTranslation } from 'react-i18next';

import { listDisabilityTypeNames, listLevelNames } from '../../helpers/filterText.js';
import { FloatingPill } from './FloatingPill.jsx';

/** Shows the disability types and school levels that Nearby keeps from Search. */
export function ActiveFilters({ filters }) {
  const { t } = useTranslation();
  const names = [...listDisabilityTypeNames(t, filters), ...listLevelNames(t, filters)];
  if (names.length === 0) return null;
  return (
    <FloatingPill
      icon="funnel"
      color="primary"
      text={t('nearby.activeFilters', { names: names.join(', ') })}
    />
  );
}
