import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/layout.js';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Heading } from '../common/Heading.jsx';
import { BackButton } from './BackButton.jsx';

/** A view's title, with Back unless it is a tab's root view. `children` are its actions. */
export function ScreenHeader({ title, children }) {
  const { isRootView } = useViewNavigation();
  return (
    <View style={[styles.header, isRootView && styles.rootHeader]}>
      {!isRootView && <BackButton />}
      <Heading
        variant={isRootView ? 'display' : 'title'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 8,
    paddingVertical: 4,
  },
  rootHeader: { paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
});
