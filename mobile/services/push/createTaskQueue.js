import noop from 'lodash/noop.js';

/** Returns `enqueueTask(task)`, which runs async tasks one at a time and settles as `task` does. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();

  return function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.then(noop, noop);
    return result;
  };
}
