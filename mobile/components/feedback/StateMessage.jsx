import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { StateIllustration } from './StateIllustration.jsx';

/**
 * An empty or failed state: an illustration, what happened and one action (`Button` props).
 * `isCompact` or large text drops the illustration to keep the action in view.
 */
export function StateMessage({ icon, badgeIcon, title, description, action, isCompact }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.container}>
      {!isCompact && !hasLargeText && <StateIllustration icon={icon} badgeIcon={badgeIcon} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={hasLargeText ? 'headline' : 'title'}
          weight="bold"
          style={styles.centered}
        >
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {description}
        </AppText>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 16,
  },
  text: { alignSelf: 'stretch', gap: 8, paddingHorizontal: 8 },
  centered: { textAlign: 'center' },
  action: { minWidth: 200, maxWidth: '100%' },
});
