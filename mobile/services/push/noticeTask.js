import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'poll-notices';

/** The shortest interval that Android allows. The library's default is 12 hours or more. */
const MINIMUM_INTERVAL_MINUTES = 15;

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
  return isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
