import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/StoresContext.js';
import { RowGroup } from '../common/RowGroup.jsx';
import { SectionHeading } from '../common/SectionHeading.jsx';
import { LocationBanner } from '../nearby/LocationBanner.jsx';
import { PermissionBanner } from './PermissionBanner.jsx';
import { SwitchRow } from './SwitchRow.jsx';

export function LocationSection() {
  const { t } = useTranslation();
  const isLocationEnabled = useAppStore('settings', (settings) => settings.locationEnabled);
  const { status, enableLocation, disableLocation } = useAppStore('location');

  return (
    <>
      <SectionHeading>{t('settings.locationSection')}</SectionHeading>
      <RowGroup>
        <SwitchRow
          icon="location-outline"
          title={t('settings.location')}
          subtitle={t('settings.locationHint')}
          isOn={isLocationEnabled}
          onChange={(isOn) => (isOn ? enableLocation() : disableLocation())}
        />
      </RowGroup>
      {status === 'denied' && <PermissionBanner message={t('location.denied')} />}
      {status !== 'denied' && status !== 'off' && <LocationBanner />}
    </>
  );
}
