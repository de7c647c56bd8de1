import { findDistrictCenters } from '@baeumgil/core';
import { useTranslation } from 'react-i18next';

import { useSearchIndex } from '../../hooks/useSearchIndex.js';
import { Card } from '../common/Card.jsx';
import { Footnote } from '../common/Footnote.jsx';

/** The support centers that serve `district` of `region`, each drawn by `CenterComponent`. */
export function DistrictCenters({ region, district, CenterComponent }) {
  const { t } = useTranslation();
  const centers = findDistrictCenters(useSearchIndex(), { region, district });
  if (centers.length === 0) return <Footnote>{t('districtCenters.none')}</Footnote>;

  return (
    <>
      {centers.map((center) => (
        <Card key={center.id}>
          <CenterComponent institution={center} />
        </Card>
      ))}
      <Footnote>
        {t(centers.length > 1 ? 'districtCenters.severalHint' : 'districtCenters.hint')}
      </Footnote>
    </>
  );
}
