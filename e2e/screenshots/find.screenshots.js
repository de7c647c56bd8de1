import { test } from './fixtures.js';
import {
  CENTER_NAME,
  FAVORITES,
  INCOMPLETE_CLASS,
  LONG_CLASS_NAME,
  SCHOOL_NAME,
} from './scenario.js';

test('loading', async ({ app, page, launchApp, captureState }) => {
  await page.route('**/data/institutions.json', () => {});
  await launchApp();
  await captureState('home-loading');
  await page.reload();
  await app.openSearch('school');
  await captureState('search-loading');
});

test('first run offline', async ({ app, apiServer, launchApp, captureState }) => {
  await apiServer.stop();
  await launchApp({ favorites: { favorites: FAVORITES } });
  await captureState('home-offline');
  await app.openTab('favorites');
  await captureState('favorites-without-data');
});

test('school search', async ({ app, apiServer, launchApp, captureState }) => {
  await launchApp({ settings: { locationEnabled: true }, favorites: { favorites: FAVORITES } });
  await app.openSearch('school');
  await app.getControl(SCHOOL_NAME).waitFor();
  await captureState('search-schools');
  await app.enterQuery('서대문');
  await app.tapControl(app.t('disabilityAreas.intellectual'), 'checkbox');
  await captureState('search-query-and-chip');
  await app.enterQuery('서울누리');
  await captureState('search-empty-filters');
  await app.tapControl(app.t('emptyResults.filters.action'));
  await app.enterQuery('병설유치원');
  await captureState('search-empty-other-kind');
  await app.enterQuery('xyz');
  await captureState('search-empty-query');
  await apiServer.stop();
  await app.enterQuery('종로한걸학교');
  await captureState('search-similar-offline');
  await app.tapControl(app.t('disabilityAreas.autism'), 'checkbox');
  await captureState('search-empty-type');
});

test('class search', async ({ app, launchApp, captureState }) => {
  await launchApp();
  await app.openSearch('class');
  await app.tapControl(app.t('disabilityAreas.hearing'), 'checkbox');
  await captureState('search-classes-unconfirmed');
  await app.tapControl(app.t('filters.open', { summary: app.t('area.nationwide') }));
  await captureState('filters-regions');
  await app.tapControl(app.t('categories.elementary'), 'checkbox');
  await app.tapControl(app.t('regions.11'), 'radio');
  await app.tapControl('노원구', 'radio');
  await captureState('filters-districts');
});

test('school details', async ({ app, page, launchApp, captureState }) => {
  await launchApp({ settings: { locationEnabled: true }, favorites: { favorites: FAVORITES } });
  await app.openSearch('school');
  await app.tapControl(SCHOOL_NAME);
  await app.waitForMap();
  await captureState('details-school');
  await app.tapControl(app.t('note.title'));
  await captureState('note');
  await page.getByRole('textbox').fill('상담 메모 '.repeat(400));
  await captureState('note-too-long');
  await app.goBack();
  await page.getByText(app.t('districtCenters.hint')).scrollIntoViewIfNeeded();
  await captureState('details-scrolled');
  await app.tapControl(CENTER_NAME);
  await captureState('details-center');
  await app.tapControl(app.t('actions.map'));
  await captureState('details-map');
});

test('class details', async ({ app, launchApp, captureState }) => {
  await launchApp();
  await app.openSearch('class');
  await app.enterQuery(INCOMPLETE_CLASS.name);
  await app.tapControl(INCOMPLETE_CLASS.name);
  await captureState('details-missing-values');
  await app.goBack();
  await app.enterQuery('푸른꿈나래');
  await captureState('search-long-name');
  await app.tapControl(LONG_CLASS_NAME);
  await app.waitForMap();
  await captureState('details-long-name');
});

test('guide', async ({ app, launchApp, captureState }) => {
  await launchApp();
  await app.tapControl(app.t('guide.title'));
  await captureState('guide');
  await app.tapControl(app.t('guide.findCenter'));
  await captureState('guide-regions');
  await app.tapControl(app.t('regions.11'), 'radio');
  await app.tapControl('종로구', 'radio');
  await captureState('guide-center');
});

test('details without a map', async ({ app, page, launchApp, captureState }) => {
  await page.route('**/map/**', (route) => route.abort());
  await launchApp({ settings: { locationEnabled: true } });
  await app.openSearch('school');
  await app.tapControl(SCHOOL_NAME);
  await captureState('details-cover-failed');
  await app.tapControl(app.t('actions.map'));
  await captureState('details-map-failed');
});

test('render error', async ({ app, page, launchApp, captureState }) => {
  await launchApp();
  await app.openSearch('school');
  // Makes the highlighting of a result row throw while it renders.
  await page.evaluate(() => delete String.prototype.matchAll);
  await app.enterQuery('학교');
  await app.getControl(app.t('renderError.restart')).waitFor();
  await captureState('render-error');
});
