import { useTranslation } from 'react-i18next';

import { Card } from '../components/common/Card.jsx';
import { Chevron } from '../components/common/Chevron.jsx';
import { ScrollScreen } from '../components/navigation/ScrollScreen.jsx';
import { AlertsSection } from '../components/settings/AlertsSection.jsx';
import { AppearanceSection } from '../components/settings/AppearanceSection.jsx';
import { DataSection } from '../components/settings/DataSection.jsx';
import { LocationSection } from '../components/settings/LocationSection.jsx';
import { SettingRow } from '../components/settings/SettingRow.jsx';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { openView } = useViewNavigation();
  return (
    <ScrollScreen title={t('tabs.settings')}>
      <LocationSection />
      <AlertsSection />
      <AppearanceSection />
      <DataSection />
      <Card>
        <SettingRow
          icon="information-circle-outline"
          title={t('about.title')}
          trailing={<Chevron />}
          onPress={() => openView('about')}
        />
      </Card>
    </ScrollScreen>
  );
}
