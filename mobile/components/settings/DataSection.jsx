import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/AppearanceProvider.jsx';
import { formatDate } from '../../helpers/dateText.js';
import { useDatasetSync } from '../../hooks/useDatasetSync.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Icon } from '../common/Icon.jsx';
import { RowGroup } from '../common/RowGroup.jsx';
import { SectionHeading } from '../common/SectionHeading.jsx';
import { SettingRow } from './SettingRow.jsx';

function formatSyncStatus(t, { syncStatus, syncError, downloadProgress }) {
  if (syncStatus === 'failed') return t(`dataset.errors.${syncError}`);
  if (syncStatus === 'downloading' && downloadProgress !== null) {
    return t('dataset.downloadProgress', { percent: Math.round(downloadProgress * 100) });
  }
  return t(`dataset.syncStatuses.${syncStatus}`);
}

function SyncIndicator({ isSyncing, hasFailed }) {
  const { colors } = useTheme();
  if (isSyncing) return <ActivityIndicator color={colors.primary} />;
  if (hasFailed) return <Icon name="alert-circle" color="danger" />;
  return <Icon name="checkmark-circle" color="tertiary" />;
}

function RefreshRow() {
  const { t } = useTranslation();
  const dataset = useDatasetSync();
  const [wasRequested, setWasRequested] = useState(false);
  const hasFailed = dataset.syncStatus === 'failed';
  const statusText = wasRequested ? formatSyncStatus(t, dataset) : null;
  useAnnouncement(dataset.isSyncing ? null : statusText);

  function requestRefresh() {
    dataset.refreshDataset();
    setWasRequested(true);
  }

  return (
    <SettingRow
      icon="refresh-outline"
      title={t('dataset.refresh')}
      subtitle={statusText}
      subtitleColor={hasFailed ? 'danger' : undefined}
      trailing={
        wasRequested && <SyncIndicator isSyncing={dataset.isSyncing} hasFailed={hasFailed} />
      }
      aria-busy={dataset.isSyncing}
      onPress={requestRefresh}
    />
  );
}

export function DataSection() {
  const { t, i18n } = useTranslation();
  const { version, checkedAt } = useDatasetSync();

  return (
    <>
      <SectionHeading>{t('settings.dataSection')}</SectionHeading>
      <RowGroup>
        <SettingRow
          icon="server-outline"
          title={version ? t('dataset.version', { version }) : t('dataset.notLoaded')}
          subtitle={
            checkedAt &&
            t('dataset.checkedAt', { time: formatDate(i18n, checkedAt, 'dateAndTime') })
          }
        />
        <RefreshRow />
      </RowGroup>
    </>
  );
}
