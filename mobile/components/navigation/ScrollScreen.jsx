import { ScrollView } from 'react-native';

import { SCROLL_CONTENT_STYLE } from '../../constants/layout.js';
import { Screen } from './Screen.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';

/** A screen with a fixed header above scrolling content. */
export function ScrollScreen({ title, children }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>{children}</ScrollView>
    </Screen>
  );
}
