/** Runs every pending promise callback. Needs Jest's fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);
