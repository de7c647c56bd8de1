import { calculateDistanceMeters, isWithinBounds, KOREA_BOUNDS } from '@baeumgil/core';
import { createStore } from 'zustand/vanilla';

// A smaller difference between two readings is GPS noise; it must not re-sort lists or move the map.
const MIN_MOVE_METERS = 30;

function isSamePosition(first, second) {
  return first && second && calculateDistanceMeters(first, second) < MIN_MOVE_METERS;
}

/**
 * Holds the position in memory only. `position` is null whenever distances must be hidden.
 * `status` is 'off', 'locating', 'ready', 'denied', 'servicesOff', 'timeout' or 'outsideKorea';
 * the asynchronous actions resolve to it and never reject.
 */
export function createLocationStore({ services, settings }) {
  const { appStateService, locationService } = services;
  const { updateSettings } = settings.getState();
  let pendingRequest = null;

  const store = createStore(() => ({
    position: null,
    status: 'off',
    isApproximate: false,
    enableLocation,
    disableLocation,
    requestLocationForNearby,
    refreshPosition,
  }));
  const { getState, setState } = store;

  async function resolvePermission(canPrompt) {
    const permission = await locationService.getPermission();
    // Android answers a repeated request with a prompt to upgrade an approximate permission.
    const shouldPrompt = canPrompt && permission.status !== 'granted';
    return shouldPrompt ? locationService.requestPermission() : permission;
  }

  /** Resolves to the argument of `setLocation`, and keeps the toggle equal to the permission. */
  async function readLocation({ canPrompt, signal }) {
    // Checked first because iOS reports the permission as denied while the services are off.
    if (!(await locationService.hasServicesEnabled())) return { status: 'servicesOff' };

    const { status, isApproximate } = await resolvePermission(canPrompt);
    if (signal.aborted) return { status: 'off' };
    const locationEnabled = status === 'granted';
    if (locationEnabled !== settings.getState().locationEnabled)
      updateSettings({ locationEnabled });
    if (!locationEnabled) return { status: status === 'denied' ? 'denied' : 'off' };

    const position = await locationService.getPosition();
    if (!isWithinBounds(position, KOREA_BOUNDS)) return { status: 'outsideKorea' };
    return { status: 'ready', position, isApproximate };
  }

  function setLocation({ status, position = null, isApproximate = false }) {
    pendingRequest = null;
    const previousPosition = getState().position;
    setState({
      status,
      position: isSamePosition(position, previousPosition) ? previousPosition : position,
      isApproximate,
    });
  }

  function startRequest({ canPrompt }) {
    pendingRequest?.controller.abort();
    const controller = new AbortController();
    const promise = readLocation({ canPrompt, signal: controller.signal })
      // The earlier position is still the best estimate, indoors for example.
      .catch(() => ({ ...getState(), status: 'timeout' }))
      .then((location) => {
        if (!controller.signal.aborted) setLocation(location);
        return getState().status;
      });
    pendingRequest = { controller, promise };
    setState({ status: 'locating' });
    return promise;
  }

  function enableLocation() {
    updateSettings({ hasDisabledLocation: false });
    return startRequest({ canPrompt: true });
  }

  function disableLocation() {
    pendingRequest?.controller.abort();
    updateSettings({ locationEnabled: false, hasDisabledLocation: true });
    setLocation({ status: 'off' });
  }

  async function requestLocationForNearby() {
    return settings.getState().hasDisabledLocation ? 'off' : startRequest({ canPrompt: true });
  }

  /**
   * Never prompts. After 'denied' or 'servicesOff' it checks again although the toggle is off, so
   * that location starts working when the user returns from the system settings.
   */
  async function refreshPosition() {
    const { status } = getState();
    const isOff = status === 'off' && !settings.getState().locationEnabled;
    if (isOff || !appStateService.isActive()) return status;
    return pendingRequest?.promise ?? startRequest({ canPrompt: false });
  }

  return store;
}
