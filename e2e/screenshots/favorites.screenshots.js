import { test } from './fixtures.js';
import { FAVORITES, LONG_CLASS_NAME, SCHOOL_NAME } from './scenario.js';

test('no favorites', async ({ app, launchApp, captureState }) => {
  await launchApp();
  await app.openTab('favorites');
  await captureState('favorites-empty');
});

test('favorites', async ({ app, launchApp, captureState }) => {
  await launchApp({ settings: { locationEnabled: true }, favorites: { favorites: FAVORITES } });
  await app.openTab('favorites');
  await app.getControl(SCHOOL_NAME).waitFor();
  await captureState('favorites');
  await app.tapControl(app.t('compare.open'));
  await captureState('compare-two');
  await app.tapControl(LONG_CLASS_NAME, 'checkbox');
  await captureState('compare-three');
  await app.tapControl(LONG_CLASS_NAME, 'checkbox');
  await app.tapControl(SCHOOL_NAME, 'checkbox');
  await captureState('compare-too-few');
  await app.goBack();
  await app.swipeLeft(app.getControl(SCHOOL_NAME), 110);
  await captureState('favorites-swiped');
  await app.tapControl(app.t('favorites.deleteNamed', { name: SCHOOL_NAME }));
  await captureState('favorites-undo');
});
