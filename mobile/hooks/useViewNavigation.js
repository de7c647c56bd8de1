import { useNavigation } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useStores } from '../context/StoresContext.js';
import { ViewLocationContext } from '../context/ViewContext.js';

/** Returns navigation actions, with stable identities, relative to the enclosing view. */
export function useViewNavigation() {
  const { tabName, index } = useContext(ViewLocationContext);
  const tabNavigation = useNavigation();
  const navigationStore = useStores().navigation;

  return useMemo(() => {
    const { pushView, popToIndex } = navigationStore.getState();

    function openView(name, params) {
      // A double tap delivers its second press after this view is covered.
      const isCovered = navigationStore.getState().histories[tabName].length > index + 1;
      if (isCovered) return;
      Keyboard.dismiss();
      pushView(tabName, name, params);
    }

    return {
      isRootView: index === 0,
      openView,
      openDetails: (institution) => openView('details', { institution }),
      closeView: () => popToIndex(tabName, index - 1),
      openTab(targetTabName) {
        popToIndex(targetTabName, 0);
        tabNavigation.navigate(targetTabName);
      },
    };
  }, [tabName, index, tabNavigation, navigationStore]);
}
