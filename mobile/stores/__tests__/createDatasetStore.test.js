import { buildInstitution } from '@baeumgil/core/test';

import { createFakeServices } from '../../test/createFakeServices.js';
import { deferNextCall } from '../../test/deferNextCall.js';
import { loadStores } from '../loadStores.js';

const NEXT_DATASET = { version: '2026-06-01', institutions: [buildInstitution({ id: 's-0002' })] };

async function launchApp(options) {
  const services = createFakeServices({ institutions: [buildInstitution()], ...options });
  const { dataset } = await loadStores(services);
  return { ...services, getState: dataset.getState };
}

function relaunchApp({ keyValueStorage, datasetFileStore }, options) {
  return launchApp({ keyValueStorage, datasetFileStore, ...options });
}

/** Launches on the storage of an earlier launch that downloaded version '2026-05-01'. */
async function launchWithCache(options) {
  const app = await launchApp();
  await app.getState().refreshDataset();
  return relaunchApp(app, options);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-05-02T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('without a cache', () => {
  it('downloads the dataset', async () => {
    const { getState } = await launchApp();

    await getState().refreshDatasetIfDue();

    expect(getState()).toMatchObject({
      status: 'ready',
      version: '2026-05-01',
      searchIndex: { institutions: [{ id: 's-0001' }] },
      checkedAt: '2026-05-02T03:00:00.000Z',
    });
  });

  it('is unavailable offline', async () => {
    const { getState } = await launchApp({ isOnline: false });

    await getState().refreshDatasetIfDue();

    expect(getState()).toMatchObject({ status: 'unavailable', syncError: 'network' });
  });

  it('recovers on a retry once online', async () => {
    const { getState, apiClient } = await launchApp({ isOnline: false });
    await getState().refreshDatasetIfDue();
    apiClient.setOnline(true);

    await getState().refreshDataset();

    expect(getState()).toMatchObject({ status: 'ready', syncStatus: 'updated', syncError: null });
  });

  it('reports the download progress', async () => {
    const { getState, apiClient } = await launchApp();
    const download = deferNextCall(apiClient.downloadDataset);
    getState().refreshDataset();
    const [{ onProgress }] = await download.whenCalled;

    onProgress(0.4);

    expect(getState()).toMatchObject({ syncStatus: 'downloading', downloadProgress: 0.4 });
  });

  it('serves a download that cannot be saved from memory', async () => {
    const { getState, datasetFileStore } = await launchApp();
    datasetFileStore.writeText.mockRejectedValue(new Error('Disk full'));

    await getState().refreshDataset();

    expect(getState()).toMatchObject({ status: 'ready', syncError: 'storage' });
  });

  it('saves on the next automatic refresh after a failed write', async () => {
    const { getState, datasetFileStore } = await launchApp();
    datasetFileStore.writeText.mockRejectedValueOnce(new Error('Disk full'));
    await getState().refreshDataset();

    await getState().refreshDatasetIfDue();

    expect(await datasetFileStore.readText()).toContain('"version":"2026-05-01"');
  });

  it('downloads once for concurrent refreshes', async () => {
    const { getState, apiClient } = await launchApp();

    await Promise.all([getState().refreshDataset(), getState().refreshDataset()]);

    expect(apiClient.downloadDataset).toHaveBeenCalledTimes(1);
  });
});

describe('with a cache', () => {
  it('is ready while the version request is pending', async () => {
    const { getState, apiClient } = await launchWithCache();
    const versionRequest = deferNextCall(apiClient.getDatasetVersion);

    getState().refreshDataset();
    await versionRequest.whenCalled;

    expect(getState()).toMatchObject({ status: 'ready', syncStatus: 'checking' });
  });

  it.each([
    ['just under 24 hours old', 0, '2026-05-03T02:59:59.999Z'],
    ['24 hours old', 1, '2026-05-03T03:00:00.000Z'],
    ['in the future', 1, '2026-05-02T02:59:59.999Z'],
  ])('when the last check is %s, makes %i version requests', async (_age, expectedCount, now) => {
    const { getState, apiClient } = await launchWithCache();
    jest.setSystemTime(new Date(now));

    await getState().refreshDatasetIfDue();

    expect(apiClient.getDatasetVersion).toHaveBeenCalledTimes(expectedCount);
  });

  it('records a manual check within 24 hours of the last one', async () => {
    const { getState } = await launchWithCache();
    jest.setSystemTime(new Date('2026-05-02T04:00:00Z'));

    await getState().refreshDataset();

    expect(getState().checkedAt).toBe('2026-05-02T04:00:00.000Z');
  });

  it('downloads nothing when the version is unchanged', async () => {
    const { getState, apiClient } = await launchWithCache();

    const syncStatus = await getState().refreshDataset();

    expect(syncStatus).toBe('upToDate');
    expect(apiClient.downloadDataset).not.toHaveBeenCalled();
  });

  it('replaces the dataset when the version differs', async () => {
    const { getState, apiClient } = await launchWithCache();
    apiClient.publishDataset(NEXT_DATASET);

    await getState().refreshDataset();

    expect(getState().searchIndex.institutions).toMatchObject([{ id: 's-0002' }]);
  });

  it.each([
    ['truncated', '{"formatVersion":1,"version":"2026-05-01","institutions":[{"id'],
    ['empty', ''],
    ['without records', '{"formatVersion":1,"version":"2026-05-01","institutions":[]}'],
    ['in a newer format', '{"formatVersion":2,"version":"2026-05-01","institutions":[{}]}'],
  ])('downloads again when the file is %s', async (_description, text) => {
    const { getState, datasetFileStore } = await launchWithCache();
    await datasetFileStore.writeText(text);

    await getState().refreshDatasetIfDue();

    expect(getState()).toMatchObject({ status: 'ready', syncStatus: 'updated' });
  });

  it('downloads again when reading the file fails', async () => {
    const { getState, datasetFileStore } = await launchWithCache();
    datasetFileStore.readText.mockRejectedValue(new Error('I/O error'));

    await getState().refreshDatasetIfDue();

    expect(getState()).toMatchObject({ status: 'ready', syncStatus: 'updated' });
  });
});

describe.each([
  ['network', (app) => app.apiClient.downloadDataset.mockRejectedValue(new Error('Aborted'))],
  ['invalid', (app) => app.apiClient.publishDataset({ ...NEXT_DATASET, institutions: [] })],
  ['storage', (app) => app.datasetFileStore.writeText.mockRejectedValue(new Error('Disk full'))],
])('after an update fails with "%s"', (syncError, injectFailure) => {
  async function failUpdate() {
    const app = await launchWithCache();
    jest.setSystemTime(new Date('2026-06-02T03:00:00Z'));
    app.apiClient.publishDataset(NEXT_DATASET);
    injectFailure(app);
    await app.getState().refreshDataset();
    return app;
  }

  it('reports the error', async () => {
    const { getState } = await failUpdate();

    expect(getState()).toMatchObject({ syncStatus: 'failed', syncError });
  });

  it('keeps the last good dataset and its check time', async () => {
    const { getState } = await failUpdate();

    expect(getState()).toMatchObject({
      status: 'ready',
      version: '2026-05-01',
      checkedAt: '2026-05-02T03:00:00.000Z',
    });
  });

  it('loads the last good dataset at the next offline launch', async () => {
    const { getState } = await relaunchApp(await failUpdate(), { isOnline: false });

    await getState().refreshDatasetIfDue();

    expect(getState()).toMatchObject({ status: 'ready', version: '2026-05-01' });
  });
});
