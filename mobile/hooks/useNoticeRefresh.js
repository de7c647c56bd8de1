import { useState } from 'react';

import { useAppStore } from '../context/StoresContext.js';
import { useShowToast } from './useShowToast.js';

export function useNoticeRefresh() {
  const readNoticeFeed = useAppStore('alerts', (alerts) => alerts.refreshNotices);
  const showToast = useShowToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshNotices() {
    setIsRefreshing(true);
    const isSuccessful = await readNoticeFeed();
    setIsRefreshing(false);
    showToast(isSuccessful ? 'notices.refreshed' : 'notices.refreshFailed');
  }

  return { isRefreshing, refreshNotices };
}
