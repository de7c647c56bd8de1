import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, SHADOWS, TRANSITION_DURATION_MS } from '../../constants/layout.js';
import { useAccessibilityPreferences } from '../../context/AccessibilityProvider.jsx';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';

const DISMISS_DISTANCE = 60;

/** A panel that rises from the bottom. With `onClose`, dragging its `header` down closes it. */
export function SheetPanel({ header, onClose, style, children }) {
  const styles = useThemedStyles(createStyles);
  const { isReduceMotionEnabled } = useAccessibilityPreferences();
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(isReduceMotionEnabled ? 0 : height);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onClose))
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, style, offsetStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.dragBarSlot, onClose && styles.dragBar]} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADII.extraLarge,
      borderTopRightRadius: RADII.extraLarge,
      boxShadow: SHADOWS.panel,
    },
    dragBarSlot: { alignSelf: 'center', width: 40, height: 4, marginTop: 8 },
    dragBar: { borderRadius: RADII.pill, backgroundColor: colors.border },
  });
