import { hasCoordinates } from '@baeumgil/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFavorite } from '../../hooks/useFavorite.js';
import { useInstitutionActions } from '../../hooks/useInstitutionActions.js';
import { useShareInstitutions } from '../../hooks/useShareInstitutions.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { SelectableIcon } from '../common/SelectableIcon.jsx';
import { Touchable } from '../common/Touchable.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';

function ActionTile({ icon, title, isSelected = false, ...touchableProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.tile, fontScale > 1 && styles.halfWidthTile]}>
      <Touchable label={title} style={styles.content} {...touchableProps}>
        <SelectableIcon
          name={icon}
          isSelected={isSelected}
          color={isSelected ? 'favorite' : 'secondary'}
        />
        <AppText variant="caption">{title}</AppText>
      </Touchable>
    </Card>
  );
}

export function ActionTiles({ institution, onOpenMap }) {
  const { t } = useTranslation();
  const { canOpenHomepage, openHomepage } = useInstitutionActions(institution);
  const { favorite, toggleFavorite } = useFavorite(institution.id);
  const shareInstitutions = useShareInstitutions();
  const isFavorite = Boolean(favorite);

  return (
    <WrappingRow style={styles.tiles}>
      <ActionTile
        icon="globe"
        title={t('fields.homepage')}
        isDisabled={!canOpenHomepage}
        onPress={openHomepage}
      />
      <ActionTile
        icon="star"
        title={t(isFavorite ? 'actions.saved' : 'actions.favorite')}
        role="checkbox"
        aria-checked={isFavorite}
        isSelected={isFavorite}
        onPress={() => toggleFavorite(institution)}
      />
      <ActionTile
        icon="share"
        title={t('actions.share')}
        onPress={() => shareInstitutions([institution])}
      />
      <ActionTile
        icon="map"
        title={t('actions.map')}
        isDisabled={!hasCoordinates(institution)}
        onPress={onOpenMap}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', rowGap: 8 },
  tile: { flexGrow: 1, minWidth: '21%' },
  halfWidthTile: { minWidth: '48%' },
  content: { alignItems: 'center', gap: 4, paddingHorizontal: 2, paddingVertical: 10 },
});
