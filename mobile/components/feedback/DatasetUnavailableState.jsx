import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useDatasetSync } from '../../hooks/useDatasetSync.js';
import { FullScreenState } from './FullScreenState.jsx';

export function DatasetUnavailableState() {
  const { t } = useTranslation();
  const { isSyncing, syncError, refreshDataset } = useDatasetSync();
  useAnnouncement(t(isSyncing ? 'dataset.loading' : 'dataset.unavailableTitle'));

  return (
    <FullScreenState
      icon="cloud-offline"
      badgeIcon="wifi"
      title={t('dataset.unavailableTitle')}
      description={t(
        syncError === 'invalid' ? 'dataset.errors.invalid' : 'dataset.unavailableHint',
      )}
      action={{
        title: t('common.retry'),
        icon: 'refresh',
        isBusy: isSyncing,
        onPress: refreshDataset,
      }}
    />
  );
}
