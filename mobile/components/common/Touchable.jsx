import { useContext, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useFocusScope } from '../../context/FocusScope.jsx';
import { PressSuppressionContext } from '../../context/PressSuppressionContext.js';

/** The base of every control: a role, a label, the minimum size, and pressed and disabled looks. */
export function Touchable({ label, isDisabled = false, onPress, style, ...pressableProps }) {
  const controlRef = useRef(null);
  const focusScope = useFocusScope();
  const isPressSuppressed = useContext(PressSuppressionContext);

  function activateControl() {
    if (isPressSuppressed) return;
    focusScope?.recordPress(controlRef);
    onPress();
  }

  return (
    <Pressable
      ref={controlRef}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={activateControl}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
