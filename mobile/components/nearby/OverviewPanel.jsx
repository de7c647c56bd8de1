import { useTranslation } from 'react-i18next';

import { MAX_PIN_COUNT } from '../../helpers/markers.js';
import { AppText } from '../common/AppText.jsx';
import { MapPanel } from '../map/MapPanel.jsx';
import { InstitutionLinks } from './InstitutionLinks.jsx';
import { ResultSummary } from './ResultSummary.jsx';

/** The map's sheet while no marker is selected. */
export function OverviewPanel({ results, isTruncated, ...summaryProps }) {
  const { t } = useTranslation();
  return (
    <MapPanel>
      <ResultSummary results={results} {...summaryProps}>
        {isTruncated && (
          <AppText variant="subtitle" weight="semiBold" color="secondary">
            {t('nearby.zoomIn', { count: MAX_PIN_COUNT })}
          </AppText>
        )}
      </ResultSummary>
      {results.isRadiusEmpty && <InstitutionLinks institutions={results.located} />}
    </MapPanel>
  );
}
