import { pollAlertTopics } from './noticeSyncSteps.js';
import { receiveMessage } from './receiveMessage.js';

/** The body of the background task; it needs no mounted screen. Resolves to false on failure. */
export async function runBackgroundNoticeSync(stores, { pushService }) {
  // A store that failed to load holds defaults, which would unsubscribe and cancel this task.
  if (stores.storageStatus.getState().readOnlyKeys.length > 0) return false;

  const stopReceiving = pushService.onMessage((message) =>
    receiveMessage(stores, pushService, message),
  );
  const isSuccessful = await pollAlertTopics(stores, pushService);
  stopReceiving();
  return isSuccessful;
}
