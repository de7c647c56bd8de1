import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/StoresContext.js';
import { HomeRegionSheet } from '../area/HomeRegionSheet.jsx';
import { StateMessage } from '../feedback/StateMessage.jsx';

export function EmptyNotices({ isRefreshing, onRefresh }) {
  const { t } = useTranslation();
  const homeRegion = useAppStore('settings', (settings) => settings.homeRegion);
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const action = homeRegion
    ? { title: t('notices.refresh'), icon: 'refresh', isBusy: isRefreshing, onPress: onRefresh }
    : { title: t('notices.pickRegion'), onPress: () => setIsRegionSheetOpen(true) };

  return (
    <>
      <StateMessage
        icon="megaphone"
        badgeIcon="notifications"
        title={t('notices.emptyTitle')}
        description={t(homeRegion ? 'notices.emptyHint' : 'notices.noRegionHint')}
        action={action}
      />
      {isRegionSheetOpen && <HomeRegionSheet onClose={() => setIsRegionSheetOpen(false)} />}
    </>
  );
}
