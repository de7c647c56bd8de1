import noop from 'lodash/noop.js';

/**
 * Wraps the async `task` so that runs never overlap. Every call settles with a run that started
 * after the call; the calls made during one run share the next.
 */
export function coalesceCalls(task) {
  let previousRun = Promise.resolve();
  let queuedRun = null;

  return function requestRun() {
    if (!queuedRun) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        return task();
      });
      previousRun = queuedRun.catch(noop);
    }
    return queuedRun;
  };
}
