// These literals are what installed apps have stored. A change to one needs a migration.

import { buildInstitution } from '@baeumgil/core/test';

import { createFakeServices } from '../../test/createFakeServices.js';
import { createFakeDatasetFileStore } from '../../test/fakes/createFakeDatasetFileStore.js';
import { createFakeKeyValueStorage } from '../../test/fakes/createFakeKeyValueStorage.js';
import { loadStores } from '../loadStores.js';

const SETTINGS_TEXT =
  '{"state":{"locationEnabled":true,"hasDisabledLocation":true,"pushNoticesEnabled":true,' +
  '"homeRegion":"26","centerAlertsEnabled":true,"radiusKm":10,"pushToken":"token-1",' +
  '"theme":"dark","colorBlindModeEnabled":true,"language":"ko"},"version":1}';

const FAVORITES_TEXT =
  '{"state":{"favorites":[{"institutionId":"s-0001","kind":"school","name":"한빛학교",' +
  '"addedAt":"2026-05-02T03:00:00.000Z","note":"통학 버스 문의"}]},"version":1}';

const VERSION_CHECK_TEXT = '{"state":{"checkedAt":"2026-05-02T03:00:00.000Z"},"version":1}';

const NOTICES_TEXT =
  '{"state":{"notices":[{"id":"notice-1","source":"region","region":"11","centerId":null,' +
  '"title":"안내","body":"본문","sentAt":"2026-05-01T00:00:00.000Z","read":true}],' +
  '"removedIds":["notice-0"]},"version":1}';

const DATASET_FILE_TEXT =
  '{"formatVersion":1,"version":"2026-05-01","fetchedAt":"2026-05-02T03:00:00.000Z",' +
  `"institutions":[${JSON.stringify(buildInstitution())}]}`;

function loadStoredItems(items) {
  return loadStores(createFakeServices({ keyValueStorage: createFakeKeyValueStorage(items) }));
}

describe('format version 1', () => {
  it('loads settings', async () => {
    const { settings } = await loadStoredItems({ settings: SETTINGS_TEXT });

    expect(settings.getState()).toMatchObject({
      locationEnabled: true,
      hasDisabledLocation: true,
      pushNoticesEnabled: true,
      homeRegion: '26',
      centerAlertsEnabled: true,
      radiusKm: 10,
      pushToken: 'token-1',
      theme: 'dark',
      colorBlindModeEnabled: true,
      language: 'ko',
    });
  });

  it('loads favorites', async () => {
    const { favorites } = await loadStoredItems({ favorites: FAVORITES_TEXT });

    expect(favorites.getState().favorites).toEqual([
      {
        institutionId: 's-0001',
        kind: 'school',
        name: '한빛학교',
        addedAt: '2026-05-02T03:00:00.000Z',
        note: '통학 버스 문의',
      },
    ]);
  });

  it('loads the time of the last version check', async () => {
    const { dataset } = await loadStoredItems({ versionCheck: VERSION_CHECK_TEXT });

    expect(dataset.getState().checkedAt).toBe('2026-05-02T03:00:00.000Z');
  });

  it('loads notices', async () => {
    const { notices } = await loadStoredItems({ notices: NOTICES_TEXT });

    expect(notices.getState()).toMatchObject({
      notices: [{ id: 'notice-1', title: '안내', read: true }],
      removedIds: ['notice-0'],
    });
  });

  it('loads the dataset file', async () => {
    const datasetFileStore = createFakeDatasetFileStore(DATASET_FILE_TEXT);
    const { dataset } = await loadStores(createFakeServices({ datasetFileStore }));

    await dataset.getState().loadCachedDataset();

    expect(dataset.getState()).toMatchObject({ status: 'ready', version: '2026-05-01' });
  });

  it('saves the default settings beside a changed one', async () => {
    const services = createFakeServices();
    const { settings } = await loadStores(services);

    settings.getState().updateSettings({ homeRegion: '26' });

    expect(services.keyValueStorage.items.settings).toBe(
      '{"state":{"locationEnabled":false,"hasDisabledLocation":false,"pushNoticesEnabled":false,' +
        '"homeRegion":"26","centerAlertsEnabled":false,"radiusKm":3,"pushToken":null,' +
        '"theme":"system","colorBlindModeEnabled":false,"language":"system"},"version":1}',
    );
  });
});
