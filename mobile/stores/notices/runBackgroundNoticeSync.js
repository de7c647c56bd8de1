import { pollAlertTopics } from './noticeSyncSteps.js';
import { receiveMessage } from './receiveMessage.js';

/** The body of the background task; it needs no mounted screen. Resolves to false on failure. */
export async function runBackgroundNoticeSync(stores, { pushService }) {
  const stopReceiving = pushService.onMessage((message) =>
    receiveMessage(stores, pushService, message),
  );
  const isSuccessful = await pollAlertTopics(stores, pushService);
  stopReceiving();
  return isSuccessful;
}
