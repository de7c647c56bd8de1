import { act, render, screen } from '@testing-library/react-native';

import { App } from '../app/App.jsx';
import { createFakeServices } from './createFakeServices.js';

/** Advances the fake clock by `durationMs` and runs the promises and renders that follow. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on fake timers and resolves to `services` once it has settled. */
export async function renderAppWithServices(services) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await screen.findByLabelText(/^(Settings|설정)$/);
  await advanceTime();
  return services;
}

/** Launches a fresh install. `options` are those of `createFakeServices`. */
export function renderApp(options) {
  return renderAppWithServices(createFakeServices(options));
}

/** Closes the app and launches it again on the storage of `services`. */
export function relaunchApp({ keyValueStorage, datasetFileStore }, options) {
  screen.unmount();
  return renderApp({ keyValueStorage, datasetFileStore, ...options });
}
