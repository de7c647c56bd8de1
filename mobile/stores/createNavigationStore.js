import mapValues from 'lodash/mapValues.js';
import uniqueId from 'lodash/uniqueId.js';
import { createStore } from 'zustand/vanilla';

import { TABS } from '../constants/tabs.js';

function createView(name, params = {}) {
  return { key: uniqueId(`${name}-`), name, params };
}

const ROOT_HISTORIES = mapValues(TABS, ({ rootViewName }) => [createView(rootViewName)]);

/** Holds each tab's history of views. Index 0 is the tab's root view and is never removed. */
export function createNavigationStore() {
  return createStore((set) => {
    function updateHistory(tabName, update) {
      set(({ histories }) => ({
        histories: { ...histories, [tabName]: update(histories[tabName]) },
      }));
    }

    return {
      histories: ROOT_HISTORIES,
      resetHistories() {
        set({ histories: ROOT_HISTORIES });
      },
      pushView(tabName, name, params) {
        updateHistory(tabName, (history) => [...history, createView(name, params)]);
      },
      popToIndex(tabName, index) {
        updateHistory(tabName, (history) => history.slice(0, index + 1));
      },
    };
  });
}
