import { createContext, useContext } from 'react';

/** The `{tabName, index}` of the enclosing view in the navigation store. */
export const ViewLocationContext = createContext(null);

export const ViewVisibilityContext = createContext(false);

/** A ref to the function that Android's Back calls instead of closing the enclosing view. */
export const BackOverrideContext = createContext(null);

/** Returns whether the enclosing view is the top view of the selected tab. */
export function useIsViewVisible() {
  return useContext(ViewVisibilityContext);
}
