import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useAccessibilityPreferences } from '../../context/AccessibilityProvider.jsx';
import { Icon } from './Icon.jsx';

const SPRING_CONFIG = { duration: 400, dampingRatio: 0.4 };

/** An outline icon that fills, with a spring, when it becomes selected. */
export function SelectableIcon({ name, isSelected, color }) {
  const { isReduceMotionEnabled } = useAccessibilityPreferences();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const wasSelectedRef = useRef(isSelected);

  useEffect(() => {
    if (isSelected && !wasSelectedRef.current && !isReduceMotionEnabled) {
      scale.set(withSequence(withTiming(1.25, { duration: 90 }), withSpring(1, SPRING_CONFIG)));
    }
    wasSelectedRef.current = isSelected;
  }, [isSelected, isReduceMotionEnabled, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Icon name={isSelected ? name : `${name}-outline`} size={24} color={color} />
    </Animated.View>
  );
}
