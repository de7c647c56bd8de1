import { test } from './fixtures.js';
import { RURAL_POSITION, SHARED_POINT_CLASSES } from './scenario.js';

test('pins', async ({ app, launchApp, captureState }) => {
  await launchApp();
  await app.openNearby('class');
  await app.waitForMap();
  await captureState('nearby-pins');
  await app.tapPin(0);
  await captureState('nearby-chooser');
  await app.tapControl(SHARED_POINT_CLASSES[0].name);
  await captureState('nearby-sheet');
  await app.tapControl(app.t('common.close'));
  await app.tapControl(app.t('nearby.radius', { radiusKm: 10 }), 'radio');
  await captureState('nearby-over-200');
  await app.tapControl(app.t('nearby.showList'));
  await captureState('nearby-list');
  await app.tapControl(app.t('nearby.unlocated', { count: 2 }));
  await captureState('nearby-unlocated');
});

test('kept chips and a pan', async ({ app, launchApp, captureState }) => {
  await launchApp({ settings: { radiusKm: 10 } });
  await app.openSearch('school');
  await app.tapControl(app.t('disabilityAreas.intellectual'), 'checkbox');
  await app.tapControl(app.t('actions.map'));
  await app.panMapNorth(40);
  await app.getControl(app.t('nearby.searchArea')).waitFor();
  await captureState('nearby-panned');
});

test('empty radius', async ({ app, context, launchApp, captureState }) => {
  await context.setGeolocation(RURAL_POSITION);
  await launchApp();
  await app.openNearby('school');
  await app.waitForMap();
  await captureState('nearby-empty-radius');
});

test('location denied', async ({ app, context, launchApp, captureState }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await launchApp({ settings: { homeRegion: '26' } });
  await app.openNearby('center');
  await app.waitForMap();
  await captureState('nearby-denied');
});

test('position outside Korea', async ({ app, context, launchApp, captureState }) => {
  await context.setGeolocation({ latitude: 48.85, longitude: 2.35 });
  await launchApp();
  await app.openNearby('center');
  await app.waitForMap();
  await captureState('nearby-outside-korea');
});

test('map failure', async ({ app, page, launchApp, captureState }) => {
  await page.route('**/map/**', (route) => route.abort());
  await launchApp();
  await app.openNearby('center');
  await captureState('nearby-map-failed');
});
