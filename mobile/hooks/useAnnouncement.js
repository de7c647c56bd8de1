import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext.js';
import { useIsViewVisible } from '../context/ViewContext.js';

/** Has the screen reader speak a non-null `message` when it appears or changes in the visible view. */
export function useAnnouncement(message) {
  const { accessibilityService } = useServices();
  const isViewVisible = useIsViewVisible();
  const announceIfVisible = useEffectEvent((text) => {
    if (text && isViewVisible) accessibilityService.announce(text);
  });

  useEffect(() => {
    announceIfVisible(message);
  }, [message]);
}
