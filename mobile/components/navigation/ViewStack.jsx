import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo } from 'react';

import { useAppStore } from '../../context/StoresContext.js';
import { ViewLocationContext, ViewVisibilityContext } from '../../context/ViewContext.js';
import { ViewFrame } from './ViewFrame.jsx';

const StackEntry = memo(function StackEntry({ tabName, index, ScreenComponent, params }) {
  const location = useMemo(() => ({ tabName, index }), [tabName, index]);
  return (
    <ViewLocationContext value={location}>
      <ViewFrame index={index}>
        <ScreenComponent {...params} />
      </ViewFrame>
    </ViewLocationContext>
  );
});

/** Renders a tab's history. Covered views stay mounted, which keeps their query and scroll offset. */
export function ViewStack({ tabName, screens }) {
  const isTabFocused = useIsFocused();
  const history = useAppStore('navigation', (store) => store.histories[tabName]);

  return history.map(({ key, name, params }, index) => (
    <ViewVisibilityContext key={key} value={isTabFocused && index === history.length - 1}>
      <StackEntry tabName={tabName} index={index} ScreenComponent={screens[name]} params={params} />
    </ViewVisibilityContext>
  ));
}
