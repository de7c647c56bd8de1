import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore, useStores } from '../context/StoresContext.js';

/** Opens the notice of a tapped notification in the Find tab, once `isNavigatorReady`. */
export function useNotificationTap(tabNavigationRef, isNavigatorReady) {
  const stores = useStores();
  const tappedNoticeId = useAppStore('alerts', (alerts) => alerts.tappedNoticeId);

  useEffect(() => {
    if (!tappedNoticeId || !isNavigatorReady) return;
    stores.alerts.getState().clearTappedNotice();
    Keyboard.dismiss();
    stores.navigation.getState().pushView('find', 'notice', { noticeId: tappedNoticeId });
    tabNavigationRef.navigate('find');
  }, [tappedNoticeId, isNavigatorReady, stores, tabNavigationRef]);
}
