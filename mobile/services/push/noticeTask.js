import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createTaskQueue } from './createTaskQueue.js';

const TASK_NAME = 'poll-notices';

/** The shortest interval that Android allows. The library's default is 12 hours or more. */
const MINIMUM_INTERVAL_MINUTES = 15;

// The library reads the registration before changing it, so overlapping calls can skip a change.
const enqueueChange = createTaskQueue();

/**
 * Defines the background task. Call it at module scope: the system may start the app for this task
 * alone. `syncNotices` resolves to whether it succeeded.
 */
export function defineNoticeTask(syncNotices) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, async () => ((await syncNotices()) ? Success : Failed));
}

/** Schedules or cancels the task of `defineNoticeTask`. Repeating a call has no effect. */
export function setBackgroundPollingEnabled(isEnabled) {
  return enqueueChange(() =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
  );
}
