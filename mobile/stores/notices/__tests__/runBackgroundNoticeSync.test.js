import { buildNotice } from '@baeumgil/core/test';

import { runBackgroundNoticeSync } from '../runBackgroundNoticeSync.js';
import { launchApp, loadApp } from './noticeFixtures.js';

jest.useFakeTimers();

let app;

/** Runs the task as the system does for a closed app: on new stores, with no sync started. */
async function runTaskWithoutScreen() {
  app.stopSync();
  const { stores, services } = await loadApp(app);
  return runBackgroundNoticeSync(stores, services);
}

beforeEach(async () => {
  app = await launchApp();
  await app.updateSettings({ homeRegion: '11', pushNoticesEnabled: true });
  await app.setActive(false);
  await app.pushService.emitNotice(buildNotice());
});

test('alerts with no screen mounted', async () => {
  await runTaskWithoutScreen();

  expect(app.pushService.getPresentedIds()).toEqual(['notice-1']);
});

test('saves the notice for the next launch', async () => {
  await runTaskWithoutScreen();

  const relaunchedApp = await loadApp(app);
  expect(relaunchedApp.getNoticeIds()).toEqual(['notice-1']);
});

test('alerts once while the screens are also mounted', async () => {
  await runBackgroundNoticeSync(app.stores, app.services);

  expect(app.pushService.getPresentedIds()).toEqual(['notice-1']);
});

test('retries a failed subscribe', async () => {
  await app.pushService.setOnline(false);
  await app.updateSettings({ homeRegion: '26' });
  await app.pushService.setOnline(true);

  await runTaskWithoutScreen();

  expect(await app.pushService.getTopics()).toEqual(['region:26']);
});

describe('after a run that could not read the settings', () => {
  beforeEach(async () => {
    const { getItem, items } = app.keyValueStorage;
    const getItemExceptSettings = async (key) => {
      if (key === 'settings') throw new Error('Database locked');
      return items[key] ?? null;
    };
    await getItem.withImplementation(getItemExceptSettings, runTaskWithoutScreen);
  });

  test('the task is still scheduled', () => {
    expect(app.pushService.isBackgroundPollingEnabled()).toBe(true);
  });

  test('the next run alerts', async () => {
    await runTaskWithoutScreen();

    expect(app.pushService.getPresentedIds()).toEqual(['notice-1']);
  });
});

test('leaves no long poll running', async () => {
  await runTaskWithoutScreen();

  expect(app.pushService.isPolling()).toBe(false);
});

test.each([true, false])('resolves to whether the server was reachable (%s)', async (isOnline) => {
  await app.pushService.setOnline(isOnline);

  expect(await runTaskWithoutScreen()).toBe(isOnline);
});
