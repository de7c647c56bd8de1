import { buildNotice } from '@baeumgil/core/test';

import { launchApp } from './noticeFixtures.js';

jest.useFakeTimers();

const BOTH_TOGGLES_ON = { pushNoticesEnabled: true, centerAlertsEnabled: true };
const BOTH_TOGGLES_OFF = { pushNoticesEnabled: false, centerAlertsEnabled: false };

let app;

const getAlerts = () => app.stores.alerts.getState();
const getSettings = () => app.stores.settings.getState();

async function changePermissionInSystemSettings(isGranted) {
  await app.setActive(false);
  app.pushService.setPermissionGranted(isGranted);
  await app.setActive(true);
}

beforeEach(async () => {
  app = await launchApp();
  await app.updateSettings({ homeRegion: '11' });
});

afterEach(() => app.stopSync());

describe.each([
  ['setPushNoticesEnabled', 'pushNoticesEnabled', 'centerAlertsEnabled'],
  ['setCenterAlertsEnabled', 'centerAlertsEnabled', 'pushNoticesEnabled'],
])('%s', (actionName, settingName, otherSettingName) => {
  test('turns its toggle on with the token', async () => {
    await getAlerts()[actionName](true);

    expect(getSettings()).toMatchObject({
      [settingName]: true,
      [otherSettingName]: false,
      pushToken: 'fake-installation-id',
    });
  });

  test('turns only its toggle off', async () => {
    await app.updateSettings(BOTH_TOGGLES_ON);

    await getAlerts()[actionName](false);

    expect(getSettings()).toMatchObject({ [settingName]: false, [otherSettingName]: true });
  });

  test('reverts both toggles with a reason on refusal', async () => {
    await app.updateSettings({ [otherSettingName]: true });
    app.pushService.setPermissionGranted(false);

    await getAlerts()[actionName](true);

    expect(getSettings()).toMatchObject(BOTH_TOGGLES_OFF);
    expect(getAlerts().isPermissionDenied).toBe(true);
  });

  test('does not treat a network failure as a refusal', async () => {
    await app.pushService.setOnline(false);

    await getAlerts()[actionName](true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getSettings()[settingName]).toBe(true);
    expect(getAlerts().isPermissionDenied).toBe(false);
  });
});

test('centre alerts need no home region', async () => {
  await app.updateSettings({ homeRegion: null });

  await getAlerts().setCenterAlertsEnabled(true);

  expect(getSettings().centerAlertsEnabled).toBe(true);
});

test('a failed registration is reported as a failed save, not as a refusal', async () => {
  jest.spyOn(app.pushService, 'register').mockRejectedValue(new Error('Disk full'));

  await getAlerts().setPushNoticesEnabled(true);

  expect(app.stores.storageStatus.getState().writeErrorCount).toBe(1);
  expect(getAlerts().isPermissionDenied).toBe(false);
});

describe('a revoked permission', () => {
  beforeEach(() => app.updateSettings(BOTH_TOGGLES_ON));

  test('reverts both toggles with a reason on return to the app', async () => {
    await changePermissionInSystemSettings(false);

    expect(getSettings()).toMatchObject(BOTH_TOGGLES_OFF);
    expect(getAlerts().isPermissionDenied).toBe(true);
  });

  test('reverts both toggles at launch', async () => {
    app.stopSync();
    app.pushService.setPermissionGranted(false);

    app = await launchApp(app);

    expect(getSettings()).toMatchObject(BOTH_TOGGLES_OFF);
  });

  test('is not reported while both toggles are off', async () => {
    await app.updateSettings(BOTH_TOGGLES_OFF);

    await changePermissionInSystemSettings(false);

    expect(getAlerts().isPermissionDenied).toBe(false);
  });

  test('is not assumed when the check fails', async () => {
    jest.spyOn(app.pushService, 'hasPermission').mockRejectedValue(new Error('Context lost'));

    await getAlerts().checkPermission();

    expect(getSettings()).toMatchObject(BOTH_TOGGLES_ON);
  });

  test('is still reported after a relaunch', async () => {
    await changePermissionInSystemSettings(false);
    app.stopSync();

    app = await launchApp(app);

    expect(getAlerts().isPermissionDenied).toBe(true);
  });

  test('is no longer reported once it is granted again', async () => {
    await changePermissionInSystemSettings(false);

    await changePermissionInSystemSettings(true);

    expect(getAlerts().isPermissionDenied).toBe(false);
  });

  test('is no longer reported once a toggle is enabled', async () => {
    await changePermissionInSystemSettings(false);
    app.pushService.setPermissionGranted(true);

    await getAlerts().setPushNoticesEnabled(true);

    expect(getAlerts().isPermissionDenied).toBe(false);
  });
});

describe.each([true, false])('refreshNotices with pushNoticesEnabled %s', (pushNoticesEnabled) => {
  beforeEach(() => app.updateSettings({ pushNoticesEnabled }));

  test('resolves to true once a new notice is stored', async () => {
    app.pushService.stopPolling();
    await app.pushService.emitNotice(buildNotice());

    expect(await getAlerts().refreshNotices()).toBe(true);
    expect(app.getNoticeIds()).toEqual(['notice-1']);
  });

  test('resolves to false while offline', async () => {
    await app.pushService.setOnline(false);

    expect(await getAlerts().refreshNotices()).toBe(false);
  });
});

describe('tappedNoticeId', () => {
  test('is set by a tap', () => {
    app.pushService.tapNotification('notice-1');

    expect(getAlerts().tappedNoticeId).toBe('notice-1');
  });

  test('is set by the tap that launched the app', async () => {
    app.stopSync();
    app.pushService.tapNotification('notice-1');

    app = await launchApp(app);

    expect(getAlerts().tappedNoticeId).toBe('notice-1');
  });

  test('is not set again by the next launch', async () => {
    app.pushService.tapNotification('notice-1');
    app.stopSync();

    app = await launchApp(app);

    expect(getAlerts().tappedNoticeId).toBeNull();
  });

  test('is reset by clearTappedNotice', () => {
    app.pushService.tapNotification('notice-1');

    getAlerts().clearTappedNotice();

    expect(getAlerts().tappedNoticeId).toBeNull();
  });
});
