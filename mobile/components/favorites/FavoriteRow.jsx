import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KIND_APPEARANCES } from '../../constants/kindAppearances.js';
import { useAppStore } from '../../context/StoresContext.js';
import { joinLines } from '../../helpers/joinParts.js';
import { useFavorite } from '../../hooks/useFavorite.js';
import { Card } from '../common/Card.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { IconTile } from '../common/IconTile.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { CallableRow } from '../institution/CallableRow.jsx';
import { SwipeToDelete } from './SwipeToDelete.jsx';

const UNLISTED_APPEARANCE = { icon: 'alert-circle-outline', tone: 'warning' };

function ListedFavorite({ institution, noteText, accessibilityProps }) {
  const { t } = useTranslation();
  const hasCenterAlerts = useAppStore('settings', (settings) => settings.centerAlertsEnabled);
  const isSubscribed = hasCenterAlerts && institution.kind === 'center';

  return (
    <Card>
      <CallableRow
        institution={institution}
        remarks={[isSubscribed && t('favorites.alertsOn'), noteText].filter(Boolean)}

        {...accessibilityProps}
      />
    </Card>
  );
}

/** A favorite known only by its snapshot: the dataset has dropped it, or is not loaded. */
function SnapshotFavorite({
  favorite: { kind, name },
  noteText,
  deleteButton,
  accessibilityProps,
}) {
  const { t } = useTranslation();
  const isUnlisted = useAppStore('dataset', ({ status }) => status === 'ready');
  const appearance = isUnlisted ? UNLISTED_APPEARANCE : KIND_APPEARANCES[kind];

  return (
    <Card isMuted={isUnlisted} style={styles.snapshotCard}>
      <ListRow
        leading={<IconTile {...appearance} />}
        title={name}
        subtitle={joinLines([isUnlisted && t('favorites.noLongerListed'), noteText])}
        style={styles.snapshotRow}
        {...accessibilityProps}
      />
      {isUnlisted && deleteButton}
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
          favorite={favorite}
          noteText={noteText}
          deleteButton={
            <IconButton
              icon="trash-outline"
              color="danger"
              label={deleteLabel}
              onPress={removeWithUndo}
            />
          }
          accessibilityProps={accessibilityProps}
        />
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  snapshotCard: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  snapshotRow: { flex: 1, paddingRight: 12 },
});
