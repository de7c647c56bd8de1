import { getCenterTopic, getRegionTopic } from '@baeumgil/core';

/** Returns the topics whose notices alert, derived from the current settings and favorites. */
export function getAlertTopics({ settings, favorites }) {
  const { pushNoticesEnabled, homeRegion, centerAlertsEnabled } = settings.getState();
  const centerTopics = favorites
    .getState()
    .favorites.filter(({ kind }) => kind === 'center')
    .map(({ institutionId }) => getCenterTopic(institutionId));

  return [
    ...(pushNoticesEnabled && homeRegion ? [getRegionTopic(homeRegion)] : []),
    ...(centerAlertsEnabled ? centerTopics : []),
  ];
}

/** Returns the home region's topic while push is off, when it is read without alerts; else null. */
export function getSilentTopic({ settings }) {
  const { pushNoticesEnabled, homeRegion } = settings.getState();
  return homeRegion && !pushNoticesEnabled ? getRegionTopic(homeRegion) : null;
}
