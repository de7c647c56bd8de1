import { findDistrictCenters } from '@baeumgil/core';
import { useTranslation } from 'react-i18next';

import { useSearchIndex } from '../../hooks/useSearchIndex.js';
import { Footnote } from '../common/Footnote.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { CallableRow } from './CallableRow.jsx';

/** The support centers that serve `district` of `region`. */
export function DistrictCenters({ region, district }) {
  const { t } = useTranslation();
  const centers = findDistrictCenters(useSearchIndex(), { region, district });
  if (centers.length === 0) return <Footnote>{t('districtCenters.none')}</Footnote>;

  return (
    <>
      <RowGroup>
        {centers.map((center) => (
          <CallableRow key={center.id} institution={center} />
        ))}
      </RowGroup>
      <Footnote>
        {t(centers.length > 1 ? 'districtCenters.severalHint' : 'districtCenters.hint')}
      </Footnote>
    </>
  );
}
