import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext.js';
import { Banner } from '../feedback/Banner.jsx';

/** Explains a refused permission and links to the system settings. */
export function PermissionBanner({ message }) {
  const { t } = useTranslation();
  const { linkingService } = useServices();
  return (
    <Banner
      icon="lock-closed-outline"
      message={message}
      action={{ title: t('common.openSystemSettings'), onPress: linkingService.openSystemSettings }}
    />
  );
}
