import { test } from './fixtures.js';

test('settings', async ({ app, apiServer, launchApp, captureState }) => {
  await launchApp({ settings: { locationEnabled: true, homeRegion: '11' } });
  await app.openTab('settings');
  await captureState('settings');
  await app.tapControl(app.t('settings.theme.title'));
  await captureState('settings-theme');
  await app.tapControl(app.t('common.close'));
  await app.tapControl(app.t('dataset.refresh'));
  await captureState('settings-up-to-date');
  await apiServer.stop();
  await app.tapControl(app.t('dataset.refresh'));
  await captureState('settings-refresh-failed');
  await app.tapControl(app.t('about.title'));
  await captureState('about');
  await app.tapControl(app.t('licenses.title'));
  await captureState('licenses');
});

test('refused permissions', async ({ app, context, launchApp, captureState }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await context.addInitScript(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await launchApp();
  await app.openTab('settings');
  await app.tapControl(app.t('settings.location'), 'switch');
  await app.tapControl(app.t('settings.pushNotices'), 'switch');
  await captureState('settings-region-required');
  await app.tapControl(app.t('regions.11'), 'radio');
  await captureState('settings-denied');
});
