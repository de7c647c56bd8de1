import { setTimeout } from 'node:timers/promises';

import { OperatorError } from '@baeumgil/api/OperatorError.js';
import concurrently from 'concurrently';

import { DEV_DIRECTORY, MOBILE_DIRECTORY } from './paths.js';
import { EXPO_ENVIRONMENT } from './runExpo.js';

const STATUS_POLL_INTERVAL_MS = 250;

async function isMetroReady(port) {
  const response = await fetch(`http://127.0.0.1:${port}/status`).catch(() => null);
  return response?.ok === true;
}

async function waitForMetro(port) {
  while (!(await isMetroReady(port))) {
    // An unreferenced timer lets the process exit if Metro never starts.
    await setTimeout(STATUS_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/**
 * Runs Metro for the phone and for the browser preview, and calls `onReady` once both respond.
 * Settles after both have exited: on a signal, or because one of them did.
 */
export async function runMetroServers({ phonePort, previewPort, apiUrl, onReady }) {
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --port ${phonePort}`,
        cwd: MOBILE_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, API_URL: apiUrl },
        // Expo needs the terminal for its QR code and key commands.
        raw: true,
      },
      {
        name: 'preview',
        command: `expo start --port ${previewPort}`,
        cwd: DEV_DIRECTORY,
        env: EXPO_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['failure', 'success'], successCondition: 'first' },
  );
  Promise.all([phonePort, previewPort].map(waitForMetro)).then(onReady);
  await result.catch(([{ exitCode }]) => {
    throw new OperatorError(`Metro exited with ${exitCode}.`);
  });
}
