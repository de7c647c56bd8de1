import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../context/StoresContext.js';
import { formatArea } from '../../helpers/institutionText.js';
import { joinVisibleParts } from '../../helpers/joinParts.js';
import { useFavorite } from '../../hooks/useFavorite.js';
import { Card } from '../common/Card.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { IconTile } from '../common/IconTile.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { CallableRow } from '../institution/CallableRow.jsx';
import { SwipeToDelete } from './SwipeToDelete.jsx';

function ListedFavorite({ institution, noteText, accessibilityProps }) {
  const { t } = useTranslation();
  const hasCenterAlerts = useAppStore('settings', (settings) => settings.centerAlertsEnabled);
  const isSubscribed = hasCenterAlerts && institution.kind === 'center';
  const alertText =
    isSubscribed && joinVisibleParts([formatArea(institution), t('favorites.alertsOn')]);

  return (
    <Card>
      <CallableRow
        institution={institution}
        subtitle={noteText || alertText}
        subtitleLineCount={2}
        {...accessibilityProps}
      />
    </Card>
  );
}

/** A favorite known only by its snapshot: the dataset has dropped it, or is not loaded. */
function SnapshotFavorite({ name, noteText, deleteLabel, onDelete }) {
  const { t } = useTranslation();
  const isUnlisted = useAppStore('dataset', ({ status }) => status === 'ready');
  const statusText = t(isUnlisted ? 'favorites.noLongerListed' : 'favorites.awaitingData');

  return (
    <Card isMuted style={styles.snapshotCard}>
      <ListRow
        leading={
          <IconTile icon={isUnlisted ? 'alert-circle-outline' : 'time-outline'} tone="warning" />
        }
        title={name}
        subtitle={[statusText, noteText].filter(Boolean).join('\n')}
        style={styles.snapshotRow}
      />
      <IconButton icon="trash-outline" color="danger" label={deleteLabel} onPress={onDelete} />
    </Card>
  );
}

export function FavoriteRow({ favorite, institution }) {
  const { t } = useTranslation();
  const { removeWithUndo } = useFavorite(favorite.institutionId);
  const { name } = institution ?? favorite;
  const deleteLabel = t('favorites.deleteNamed', { name });
  const noteText = favorite.note && t('favorites.note', { note: favorite.note });
  const accessibilityProps = {
    accessibilityActions: [{ name: 'delete', label: t('favorites.delete') }],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'delete' && removeWithUndo(),
  };

  return (
    <SwipeToDelete deleteLabel={deleteLabel} onDelete={removeWithUndo}>
      {institution ? (
        <ListedFavorite
          institution={institution}
          noteText={noteText}
          accessibilityProps={accessibilityProps}
        />
      ) : (
        <SnapshotFavorite
          name={name}
          noteText={noteText}
          deleteLabel={deleteLabel}
          onDelete={removeWithUndo}
        />
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  snapshotCard: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  snapshotRow: { flex: 1, paddingRight: 0 },
});
