import { buildCenter, buildInstitution, buildNotice } from '@baeumgil/core/test';

import { flushPromises } from '../../../test/flushPromises.js';
import { startNoticeSync } from '../startNoticeSync.js';
import { launchApp, loadApp } from './noticeFixtures.js';

jest.useFakeTimers();

const REGION_PUSH_SETTINGS = { homeRegion: '11', pushNoticesEnabled: true };

let app, pushService;

const getFavorites = () => app.stores.favorites.getState();

async function getReconciledTopics() {
  await flushPromises();
  return pushService.getTopics();
}

beforeEach(async () => {
  app = await launchApp();
  ({ pushService } = app);
});

afterEach(() => app.stopSync());

describe('subscriptions', () => {
  beforeEach(() => {
    getFavorites().addFavorite(buildCenter());
    getFavorites().addFavorite(buildInstitution());
  });

  test.each([
    [{ homeRegion: '11' }, []],
    [{ pushNoticesEnabled: true }, []],
    [REGION_PUSH_SETTINGS, ['region:11']],
    [{ centerAlertsEnabled: true }, ['center:e-0001']],
    [{ ...REGION_PUSH_SETTINGS, centerAlertsEnabled: true }, ['region:11', 'center:e-0001']],
  ])('for the settings %j are %j', async (settings, expectedTopics) => {
    await app.updateSettings(settings);

    expect(await getReconciledTopics()).toEqual(expectedTopics);
  });

  test('follow a change of home region', async () => {
    await app.updateSettings(REGION_PUSH_SETTINGS);

    await app.updateSettings({ homeRegion: '26' });

    expect(await getReconciledTopics()).toEqual(['region:26']);
  });

  test('follow added and removed favorite centres', async () => {
    await app.updateSettings({ centerAlertsEnabled: true });

    getFavorites().addFavorite(buildCenter({ id: 'e-0002' }));
    getFavorites().removeFavorite('e-0001');

    expect(await getReconciledTopics()).toEqual(['center:e-0002']);
  });

  test('end when centre alerts are turned off', async () => {
    await app.updateSettings({ centerAlertsEnabled: true });

    await app.updateSettings({ centerAlertsEnabled: false });

    expect(await getReconciledTopics()).toEqual([]);
  });
});

describe('a failed subscribe', () => {
  beforeEach(async () => {
    await pushService.setOnline(false);
    await app.updateSettings(REGION_PUSH_SETTINGS);
    await pushService.setOnline(true);
  });

  test('is retried after 15 seconds', async () => {
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await getReconciledTopics()).toEqual(['region:11']);
  });

  test('is retried at the next launch', async () => {
    app.stopSync();

    app = await launchApp(app);

    expect(await getReconciledTopics()).toEqual(['region:11']);
  });

  test('is not retried by a timer in the background', async () => {
    await app.setActive(false);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await getReconciledTopics()).toEqual([]);
  });

  test('still schedules the background task', () => {
    expect(pushService.isBackgroundPollingEnabled()).toBe(true);
  });
});

describe('with push on', () => {
  beforeEach(() => app.updateSettings(REGION_PUSH_SETTINGS));

  test('a notice alerts and is listed unread', async () => {
    await pushService.emitNotice(buildNotice());

    expect(pushService.getPresentedIds()).toEqual(['notice-1']);
    expect(app.stores.notices.getState().notices).toMatchObject([{ id: 'notice-1', read: false }]);
  });

  test('a notice that came while the app was closed alerts at launch', async () => {
    app.stopSync();
    await pushService.emitNotice(buildNotice());

    app = await launchApp(app);

    expect(pushService.getPresentedIds()).toEqual(['notice-1']);
  });

  test('the long poll stops in the background', async () => {
    await app.setActive(false);

    expect(pushService.isPolling()).toBe(false);
  });

  test('the long poll resumes on return', async () => {
    await app.setActive(false);

    await app.setActive(true);

    expect(pushService.isPolling()).toBe(true);
  });

  test('a launch in the background starts no long poll', async () => {
    app.stopSync();
    const backgroundApp = await loadApp(app);
    await backgroundApp.setActive(false);

    startNoticeSync(backgroundApp.stores, backgroundApp.services);

    expect(pushService.isPolling()).toBe(false);
  });

  test('leaving the last topic cancels the background task', async () => {
    await app.updateSettings({ pushNoticesEnabled: false });

    expect(pushService.isBackgroundPollingEnabled()).toBe(false);
  });
});

describe('with a region but push off, a notice', () => {
  beforeEach(async () => {
    await app.updateSettings({ homeRegion: '11' });
    await pushService.emitNotice(buildNotice());
  });

  test('is not delivered live', () => {
    expect(app.getNoticeIds()).toEqual([]);
  });

  test('is loaded at launch without alerting', async () => {
    app.stopSync();

    app = await launchApp(app);

    expect(app.getNoticeIds()).toEqual(['notice-1']);
    expect(pushService.getPresentedIds()).toEqual([]);
  });

  test('is loaded on return', async () => {
    await app.setActive(false);

    await app.setActive(true);

    expect(app.getNoticeIds()).toEqual(['notice-1']);
  });

  test('is loaded when its region becomes the home region', async () => {
    await pushService.emitNotice(buildNotice({ id: 'busan-notice', region: '26' }));

    await app.updateSettings({ homeRegion: '26' });

    expect(app.getNoticeIds()).toEqual(['busan-notice']);
  });
});
