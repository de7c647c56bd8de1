import { useTranslation } from 'react-i18next';

import { MAX_PIN_COUNT } from '../../helpers/markers.js';
import { Chevron } from '../common/Chevron.jsx';
import { Icon } from '../common/Icon.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { Banner } from '../feedback/Banner.jsx';
import { CompactInstitutionRow } from '../institution/CompactInstitutionRow.jsx';
import { MapPanel } from '../map/MapPanel.jsx';
import { ResultSummary } from './ResultSummary.jsx';

/** The map's sheet while no marker is selected. */
export function OverviewPanel({ kind, radiusKm, results, isTruncated, onShowList }) {
  const { t } = useTranslation();
  const { isRadiusEmpty, located, unlocated } = results;
  return (
    <MapPanel>
      <ResultSummary kind={kind} radiusKm={radiusKm} results={results} />
      {isTruncated && (
        <Banner
          icon="scan-outline"
          tone="secondary"
          message={t('nearby.zoomIn', { count: MAX_PIN_COUNT })}
        />
      )}
      {unlocated.length > 0 && (
        <ListRow
          leading={<Icon name="help-circle-outline" color="secondary" />}
          title={t('nearby.unlocated', { count: unlocated.length })}
          titleVariant="subtitle"
          trailing={<Chevron />}
          onPress={onShowList}
          isFlush
        />
      )}
      {isRadiusEmpty &&
        located.map((institution) => (
          <CompactInstitutionRow
            key={institution.id}
            institution={institution}
            trailing={<Chevron />}
            isFlush
          />
        ))}
    </MapPanel>
  );
}
