import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext.js';
import { useAppStore } from '../../context/StoresContext.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Banner } from '../feedback/Banner.jsx';

/** Says why Nearby has no exact position, and offers the fix. */
export function LocationBanner({ isFloating }) {
  const { t } = useTranslation();
  const { linkingService } = useServices();
  const { openTab } = useViewNavigation();
  const { status, position, isApproximate, refreshPosition } = useAppStore('location');

  const appSettingsAction = {
    title: t('tabs.settings'),
    label: t('location.openAppSettings'),
    onPress: () => openTab('settings'),
  };
  const systemSettingsAction = {
    title: t('tabs.settings'),
    label: t('common.openSystemSettings'),
    onPress: linkingService.openSystemSettings,
  };
  const locationSettingsAction = {
    ...systemSettingsAction,
    onPress: linkingService.openLocationSettings,
  };
  const retryAction = { title: t('common.retry'), onPress: refreshPosition };

  const bannersByStatus = {
    off: { message: t('location.off'), action: appSettingsAction },
    denied: { message: t('location.off'), action: systemSettingsAction },
    servicesOff: { message: t('location.servicesOff'), action: locationSettingsAction },
    timeout: { message: t('location.timeout'), action: retryAction },
    outsideKorea: { message: t('location.outsideKorea') },
    locating: !position && { message: t('location.locating'), tone: 'secondary' },
    ready: isApproximate && { message: t('location.approximate'), tone: 'secondary' },
  };
  const banner = bannersByStatus[status];

  return banner ? <Banner icon="location-outline" isFloating={isFloating} {...banner} /> : null;
}
