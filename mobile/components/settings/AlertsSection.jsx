import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/StoresContext.js';
import { HomeRegionSheet } from '../area/HomeRegionSheet.jsx';
import { Footnote } from '../common/Footnote.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { SectionHeading } from '../common/SectionHeading.jsx';
import { PermissionBanner } from './PermissionBanner.jsx';
import { SwitchRow } from './SwitchRow.jsx';
import { ValueRow } from './ValueRow.jsx';

export function AlertsSection() {
  const { t } = useTranslation();
  const { homeRegion, pushNoticesEnabled, centerAlertsEnabled } = useAppStore('settings');
  const { isPermissionDenied, setPushNoticesEnabled, setCenterAlertsEnabled } =
    useAppStore('alerts');
  const [regionSheetProps, setRegionSheetProps] = useState(null);

  function changePushNotices(isOn) {
    if (isOn && !homeRegion) {
      setRegionSheetProps({
        title: t('settings.regionRequired'),
        onRegionSaved: () => setPushNoticesEnabled(true),
      });
    } else {
      setPushNoticesEnabled(isOn);
    }
  }

  return (
    <>
      <SectionHeading>{t('settings.alertsSection')}</SectionHeading>
      <RowGroup>
        <ValueRow
          icon="home-outline"
          title={t('settings.homeRegion')}
          valueText={homeRegion ? t(`regions.${homeRegion}`) : t('settings.noRegion')}
          onPress={() => setRegionSheetProps({})}
        />
        <SwitchRow
          icon="megaphone-outline"
          title={t('settings.pushNotices')}
          isOn={pushNoticesEnabled}
          onChange={changePushNotices}
        />
        <SwitchRow
          icon="notifications-outline"
          title={t('settings.centerAlerts')}
          isOn={centerAlertsEnabled}
          onChange={setCenterAlertsEnabled}
        />
      </RowGroup>
      {isPermissionDenied && <PermissionBanner message={t('settings.notificationsDenied')} />}
      <Footnote>{t('settings.alertDelayHint')}</Footnote>
      {regionSheetProps && (
        <HomeRegionSheet {...regionSheetProps} onClose={() => setRegionSheetProps(null)} />
      )}
    </>
  );
}
