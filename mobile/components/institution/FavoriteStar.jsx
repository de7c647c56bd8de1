import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFavorite } from '../../hooks/useFavorite.js';
import { SelectableIcon } from '../common/SelectableIcon.jsx';
import { Touchable } from '../common/Touchable.jsx';

export function FavoriteStar({ institution, style }) {
  const { t } = useTranslation();
  const { favorite, toggleFavorite } = useFavorite(institution.id);
  const isFavorite = Boolean(favorite);
  return (
    <Touchable
      role="checkbox"
      label={t('actions.favoriteNamed', { name: institution.name })}
      aria-checked={isFavorite}
      onPress={() => toggleFavorite(institution)}
      style={[styles.star, style]}
    >
      <SelectableIcon
        name="star"
        isSelected={isFavorite}
        color={isFavorite ? 'favorite' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
