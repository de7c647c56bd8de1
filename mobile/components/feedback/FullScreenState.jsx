import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SCROLL_CONTENT_STYLE } from '../../constants/layout.js';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { StateMessage } from './StateMessage.jsx';

/** A `StateMessage` that fills the rest of its screen, above the wave. */
export function FullScreenState(stateMessageProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.wave}>
        <Svg width="100%" height="100%" viewBox="0 0 390 110" preserveAspectRatio="none">
          <Path
            d="M0 2C50 46 104 24 160 12S250 16 296 40 366 56 390 48V110H0Z"
            fill={colors.surfaceMuted}
            fillOpacity={0.6}
          />
        </Svg>
      </View>
      <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
        <StateMessage {...stateMessageProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  wave: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '16%' },
});
