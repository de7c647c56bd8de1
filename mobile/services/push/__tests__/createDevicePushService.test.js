import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { deferNextCall } from '../../../test/deferNextCall.js';
import { createFakeKeyValueStorage } from '../../../test/fakes/createFakeKeyValueStorage.js';
import { createDevicePushService } from '../createDevicePushService.js';
import { defineNoticeTask } from '../noticeTask.js';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let pushService;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  pushService = createDevicePushService({
    keyValueStorage: createFakeKeyValueStorage(),
    localeService: { getLanguageCode: () => 'ko' },
  });
});

describe('permission', () => {
  test('register returns a local id when granted', async () => {
    expect(await pushService.register()).toBe('random-uuid');
  });

  test('register requests no vendor push token', async () => {
    await pushService.register();

    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  });

  test.each(['denied', 'undetermined'])('register returns null when %s', async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status });

    expect(await pushService.register()).toBeNull();
  });

  test('only Android has a channel by the time of the prompt', async () => {
    let channelsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { status: 'granted' };
    });

    await pushService.register();

    expect(channelsAtPrompt).toEqual(
      Platform.select({ android: [['notices', { name: '공지 알림', importance: 6 }]], ios: [] }),
    );
  });

  test('notifications that are switched off count as no permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

    expect(await pushService.hasPermission()).toBe(false);
  });
});

describe('notifications', () => {
  test('are shown while the app is in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  test('are presented at once under the notice id', async () => {
    await pushService.presentNotification({ id: 'a', title: '휴관', subtitle: null, body: '내일' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a',
      content: { title: '휴관', subtitle: null, body: '내일', sound: true },
      trigger: { channelId: 'notices' },
    });
  });

  test('are dismissed by the notice id', async () => {
    await pushService.dismissNotification('a');

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('a');
  });
});

describe('a tap', () => {
  const handleTap = jest.fn();
  const subscription = { remove: jest.fn() };

  function storeResponse(identifier) {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { identifier } },
    });
  }

  function emitResponseEvent() {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]();
  }

  beforeEach(() => {
    Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      Notifications.getLastNotificationResponse.mockReturnValue(null);
    });
  });

  test('is reported while the app runs', () => {
    pushService.onNotificationTap(handleTap);

    storeResponse('a');
    emitResponseEvent();

    expect(handleTap.mock.calls).toEqual([['a']]);
  });

  test('is reported after a cold start', () => {
    storeResponse('a');

    pushService.onNotificationTap(handleTap);

    expect(handleTap.mock.calls).toEqual([['a']]);
  });

  test('is reported once when a cold start also emits the event', () => {
    storeResponse('a');

    pushService.onNotificationTap(handleTap);
    emitResponseEvent();

    expect(handleTap).toHaveBeenCalledTimes(1);
  });

  test('is no longer listened for after unsubscribing', () => {
    const unsubscribe = pushService.onNotificationTap(handleTap);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('the background task', () => {
  test('is registered with a 15-minute interval', async () => {
    await pushService.setBackgroundPollingEnabled(true);

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('poll-notices', {
      minimumInterval: 15,
    });
  });

  test('is unregistered when disabled', async () => {
    await pushService.setBackgroundPollingEnabled(false);

    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('poll-notices');
  });

  test('is not registered while its removal is pending', async () => {
    const removal = deferNextCall(BackgroundTask.unregisterTaskAsync);

    pushService.setBackgroundPollingEnabled(false);
    const registration = pushService.setBackgroundPollingEnabled(true);
    await removal.whenCalled;
    const earlyCallCount = BackgroundTask.registerTaskAsync.mock.calls.length;
    removal.resolve();
    await registration;

    expect(earlyCallCount).toBe(0);
  });

  test.each([
    ['Success', true],
    ['Failed', false],
  ])('reports %s when the sync resolves to %s', async (resultName, isSuccessful) => {
    defineNoticeTask(async () => isSuccessful);
    const runTask = new Map(TaskManager.defineTask.mock.calls).get('poll-notices');

    expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
  });
});
