/** Below the listener's heartbeat interval, so that a missed notification fails the wait. */
const WAIT_TIMEOUT_MS = 9000;

/** Repeats the async `operation` until `isExpected(result)`, and returns that result. */
export async function waitForResult(operation, isExpected) {
  const timeoutSignal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  for (;;) {
    const result = await operation();
    if (isExpected(result)) return result;
    timeoutSignal.throwIfAborted();
  }
}
