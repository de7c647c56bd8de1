import { useTranslation } from 'react-i18next';

import { useFavorite } from '../../hooks/useFavorite.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Card } from '../common/Card.jsx';
import { Chevron } from '../common/Chevron.jsx';
import { Icon } from '../common/Icon.jsx';
import { ListRow } from '../common/ListRow.jsx';

/** The private note of a favorite; renders nothing for an institution that is not saved. */
export function NoteCard({ institutionId }) {
  const { t } = useTranslation();
  const { openView } = useViewNavigation();
  const { favorite } = useFavorite(institutionId);
  if (!favorite) return null;

  return (
    <Card isMuted>
      <ListRow
        leading={<Icon name="create-outline" color="secondary" />}
        title={t('note.title')}
        subtitle={favorite.note || t('note.prompt')}
        subtitleLineCount={4}
        trailing={<Chevron />}
        onPress={() => openView('note', { institutionId })}
      />
    </Card>
  );
}
