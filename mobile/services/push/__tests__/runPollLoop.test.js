import { runPollLoop } from '../runPollLoop.js';

jest.useFakeTimers();

const FAILURE = new Error('Network Error');

/** Runs the loop over `outcomes` (booleans or FAILURE) and returns the delay after each one. */
async function measureDelays(outcomes, randomValue) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const controller = new AbortController();
  const callTimes = [];
  runPollLoop(async () => {
    const outcome = outcomes[callTimes.length];
    callTimes.push(Date.now());
    if (outcome === undefined) controller.abort();
    if (outcome === FAILURE) throw outcome;
    return outcome;
  }, controller.signal);
  await jest.runAllTimersAsync();
  return outcomes.map((_outcome, index) => callTimes[index + 1] - callTimes[index]);
}

afterEach(() => jest.restoreAllMocks());

test('doubles the delay after each failure, up to 30 seconds', async () => {
  const delays = await measureDelays(Array(8).fill(FAILURE), 1);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('jitter shortens a delay by at most half', async () => {
  expect(await measureDelays([FAILURE, FAILURE], 0)).toEqual([250, 500]);
});

test('a success resets the backoff', async () => {
  expect(await measureDelays([FAILURE, FAILURE, true, FAILURE], 1)).toEqual([500, 1000, 0, 500]);
});

test('pauses after an empty response', async () => {
  expect(await measureDelays([false, false], 1)).toEqual([250, 250]);
});

test('an abort ends the loop during a delay', async () => {
  const controller = new AbortController();
  const pollPage = jest.fn().mockRejectedValue(FAILURE);
  const loop = runPollLoop(pollPage, controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  await loop;

  expect(pollPage).toHaveBeenCalledTimes(1);
});
