import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AreaPicker } from '../components/area/AreaPicker.jsx';
import { AppText } from '../components/common/AppText.jsx';
import { Card } from '../components/common/Card.jsx';
import { SectionHeading } from '../components/common/SectionHeading.jsx';
import { DatasetGate } from '../components/feedback/DatasetGate.jsx';
import { CenterSummary } from '../components/guide/CenterSummary.jsx';
import { DistrictCenters } from '../components/institution/DistrictCenters.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { ValueRow } from '../components/settings/ValueRow.jsx';
import { SCROLL_CONTENT_STYLE } from '../constants/layout.js';
import { useAppStore } from '../context/StoresContext.js';
import { formatAreaFilter } from '../helpers/filterText.js';
import { useFocusOnChange } from '../hooks/useFocusOnChange.js';

/** Picks the child's district and shows the support center that serves it. */
export function DistrictCenterScreen() {
  const { t } = useTranslation();
  const homeRegion = useAppStore('settings', (settings) => settings.homeRegion);
  const [area, setArea] = useState({ region: homeRegion, district: null });
  const areaText = formatAreaFilter(t, area);
  const resultHeadingRef = useFocusOnChange(areaText);

  return (
    <Screen>
      <ScreenHeader title={t('districtCenters.title')} />
      <DatasetGate>
        {/* The key returns the scroll offset to the top at each step. */}
        <ScrollView key={areaText} contentContainerStyle={SCROLL_CONTENT_STYLE}>
          {area.district ? (
            <>
              <Card>
                <ValueRow
                  icon="home-outline"
                  title={areaText}
                  valueText={t('districtCenters.change')}
                  onPress={() => setArea({ ...area, district: null })}
                />
              </Card>
              <SectionHeading ref={resultHeadingRef}>
                {t('details.districtCenters', { area: areaText })}
              </SectionHeading>
              <DistrictCenters {...area} CenterComponent={CenterSummary} />
            </>
          ) : (
            <>
              <AppText color="textSecondary">{t('districtCenters.prompt')}</AppText>
              <AreaPicker area={area} onChange={setArea} />
            </>
          )}
        </ScrollView>
      </DatasetGate>
    </Screen>
  );
}
