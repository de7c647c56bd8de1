import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../components/navigation/ScrollScreen.jsx';
import { AlertsSection } from '../components/settings/AlertsSection.jsx';
import { AppearanceSection } from '../components/settings/AppearanceSection.jsx';
import { DataSection } from '../components/settings/DataSection.jsx';
import { LocationSection } from '../components/settings/LocationSection.jsx';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('tabs.settings')}>
      <LocationSection />
      <AlertsSection />
      <AppearanceSection />
      <DataSection />
    </ScrollScreen>
  );
}
