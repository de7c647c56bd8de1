import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInRight,
  SlideOutRight,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHADOWS, TRANSITION_DURATION_MS } from '../../constants/layout.js';
import { useAccessibilityPreferences } from '../../context/AccessibilityProvider.jsx';
import { useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { FocusScope } from '../../context/FocusScope.jsx';
import { BackOverrideContext, useIsViewVisible } from '../../context/ViewContext.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';

const EDGE_WIDTH = 24;
const CLOSE_WIDTH_RATIO = 1 / 3;
const CLOSE_VELOCITY = 800;
const SLIDE_ANIMATIONS = {
  entering: SlideInRight.duration(TRANSITION_DURATION_MS),
  exiting: SlideOutRight.duration(TRANSITION_DURATION_MS),
};

/** Gives one view its slide transition, Android Back and the iOS edge swipe. */
export function ViewFrame({ index, children }) {
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const { isReduceMotionEnabled } = useAccessibilityPreferences();
  const { isRootView, closeView } = useViewNavigation();
  const isVisible = useIsViewVisible();
  const backOverrideRef = useAndroidBack(isVisible && !isRootView, closeView);

  const swipeOffset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: swipeOffset.get() }] }));
  const edgeSwipe = Gesture.Pan()
    .withTestId(`edge-swipe-${index}`)
    .enabled(Platform.OS === 'ios' && !isRootView)
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(10)
    .failOffsetY([-20, 20])
    .onUpdate((event) => swipeOffset.set(Math.max(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      const isPastThreshold =
        event.translationX > width * CLOSE_WIDTH_RATIO || event.velocityX > CLOSE_VELOCITY;
      if (isCompleted && isPastThreshold) scheduleOnRN(closeView);
      else swipeOffset.set(withTiming(0));
    });

  return (
    <Animated.View
      aria-hidden={!isVisible}
      onAccessibilityEscape={isRootView ? undefined : closeView}
      style={[StyleSheet.absoluteFill, !isVisible && styles.covered]}
      {...(isRootView || isReduceMotionEnabled ? {} : SLIDE_ANIMATIONS)}
    >
      <GestureDetector gesture={edgeSwipe}>
        <Animated.View style={[styles.content, swipeStyle]}>
          <BackOverrideContext value={backOverrideRef}>
            <FocusScope isActive={isVisible}>{children}</FocusScope>
          </BackOverrideContext>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { flex: 1, backgroundColor: colors.background, boxShadow: SHADOWS.floating },
    covered: { pointerEvents: 'none' },
  });
