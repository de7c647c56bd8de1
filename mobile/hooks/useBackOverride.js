import { useContext, useImperativeHandle } from 'react';

import { BackOverrideContext } from '../context/ViewContext.js';

/** While the caller is mounted, Android's Back calls `onBack` instead of closing the view. */
export function useBackOverride(onBack) {
  useImperativeHandle(useContext(BackOverrideContext), () => onBack, [onBack]);
}
