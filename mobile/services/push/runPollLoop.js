/** The delay after an empty response, so that a server that answers at once causes no busy loop. */
const BASE_DELAY_MS = 250;

/** The longest time that a notice waits after the network or the server has recovered. */
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function calculateDelayMs(failureCount) {
  const upperBoundMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (upperBoundMs * (1 + Math.random())) / 2;
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(finishDelay, delayMs);
    function finishDelay() {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', finishDelay);
      resolve();
    }
    signal.addEventListener('abort', finishDelay);
    if (signal.aborted) finishDelay();
  });
}

/**
 * Calls `pollPage` until `signal` aborts, and never rejects. `pollPage` resolves to true when more
 * may be available at once; otherwise the next call is delayed, longer after each rejection.
 */
export async function runPollLoop(pollPage, signal) {
  let failureCount = 0;
  while (!signal.aborted) {
    let shouldRepeatAtOnce = false;
    try {
      shouldRepeatAtOnce = await pollPage();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    if (!shouldRepeatAtOnce) await waitForDelay(calculateDelayMs(failureCount), signal);
  }
}
