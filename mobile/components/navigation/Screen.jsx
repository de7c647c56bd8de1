import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/AppearanceProvider.jsx';

/** Fills the view with the background color and keeps its content below the status bar. */
export function Screen({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      {children}
    </View>
  );
}
