import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SHADOWS, TAB_BAR_OVERLAP } from '../../constants/layout.js';
import { Button } from '../common/Button.jsx';

/** The space that a list adds at its end so that its last row scrolls clear of the button. */
export const MAP_BUTTON_CLEARANCE = 60;

export function MapButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      title={t('actions.map')}
      icon="map"
      variant="secondary"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: TAB_BAR_OVERLAP + 16,
    alignSelf: 'center',
    minHeight: 48,
    paddingHorizontal: 28,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
