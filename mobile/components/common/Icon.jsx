import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../context/AppearanceProvider.jsx';

/** A decorative Ionicon. `color` names a theme color. */
export function Icon({ name, size = 22, color = 'textSecondary' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
