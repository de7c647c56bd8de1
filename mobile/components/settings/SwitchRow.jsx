import { StyleSheet, View } from 'react-native';
import SwitchToggle from 'react-native-switch-toggle';

import { RADII, TRANSITION_DURATION_MS } from '../../constants/layout.js';
import { useAccessibilityPreferences } from '../../context/AccessibilityProvider.jsx';
import { useTheme } from '../../context/AppearanceProvider.jsx';
import { SettingRow } from './SettingRow.jsx';

/** The whole row is the switch, because `SwitchToggle` has no accessibility props. */
export function SwitchRow({ isOn, onChange, ...settingRowProps }) {
  const { colors } = useTheme();
  const { isReduceMotionEnabled } = useAccessibilityPreferences();

  const toggle = (
    <View aria-hidden style={styles.toggle}>
      <SwitchToggle
        switchOn={isOn}
        duration={isReduceMotionEnabled ? 0 : TRANSITION_DURATION_MS}
        backgroundColorOn={colors.primary}
        backgroundColorOff={colors.outline}
        circleColorOn={colors.surface}
        circleColorOff={colors.surface}
        containerStyle={styles.track}
        circleStyle={styles.thumb}
      />
    </View>
  );

  return (
    <SettingRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={toggle}
      {...settingRowProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { pointerEvents: 'none' },
  track: { width: 50, height: 30, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
