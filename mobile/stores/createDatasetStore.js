import { createSearchIndex } from '@baeumgil/core';
import once from 'lodash/once.js';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from './createPersistedStore.js';
import { readDatasetFile, writeDatasetFile } from './datasetFile.js';

const VERSION_CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** A `checkedAt` in the future means that the clock changed, so its age is unknown. */
function isCheckDue(checkedAt) {
  if (checkedAt === null) return true;
  const ageMs = Date.now() - Date.parse(checkedAt);
  return ageMs < 0 || ageMs >= VERSION_CHECK_INTERVAL_MS;
}

/** Separate from the dataset store, whose progress updates would otherwise each cause a write. */
function createVersionCheckStore(context) {
  return createPersistedStore(context, {
    key: 'versionCheck',
    schema: z.object({ checkedAt: z.iso.datetime().nullable().default(null) }),
    createActions: (set) => ({
      recordCheck() {
        set({ checkedAt: new Date().toISOString() });
      },
    }),
  });
}

/** Resolves to the dataset store. It stays 'loading' until one of its refresh actions is called. */
export async function createDatasetStore(context) {
  const { apiClient, datasetFileStore } = context.services;
  const versionCheck = await createVersionCheckStore(context);
  let savedVersion = null;
  let pendingRefresh = null;

  const store = createStore(() => ({
    status: 'loading',
    version: null,
    searchIndex: createSearchIndex([]),
    checkedAt: versionCheck.getState().checkedAt,
    syncStatus: 'idle',
    syncError: null,
    downloadProgress: null,
    loadCachedDataset: once(loadCachedDataset),
    refreshDataset,
    refreshDatasetIfDue,
  }));
  const { getState, setState } = store;
  versionCheck.subscribe(({ checkedAt }) => setState({ checkedAt }));

  function setDataset({ version, institutions }) {
    setState({ status: 'ready', version, searchIndex: createSearchIndex(institutions) });
  }

  async function loadCachedDataset() {
    const dataset = await readDatasetFile(datasetFileStore);
    if (dataset === null) return;
    savedVersion = dataset.version;
    setDataset(dataset);
  }

  function completeSync(syncStatus) {
    versionCheck.getState().recordCheck();
    setState({ syncStatus, downloadProgress: null });
    return syncStatus;
  }

  function failSync(syncError) {
    const status = getState().status === 'ready' ? 'ready' : 'unavailable';
    setState({ status, syncStatus: 'failed', syncError, downloadProgress: null });
    return 'failed';
  }

  async function downloadDataset() {
    setState({ syncStatus: 'downloading' });
    const dataset = await apiClient.downloadDataset({
      onProgress: (downloadProgress) => setState({ downloadProgress }),
    });
    const isSaved = await writeDatasetFile(datasetFileStore, dataset);
    // Without a saved copy to keep, an unsaved download still serves until the app closes.
    if (isSaved || savedVersion === null) setDataset(dataset);
    if (!isSaved) return failSync('storage');
    savedVersion = dataset.version;
    return completeSync('updated');
  }

  async function syncDataset() {
    await getState().loadCachedDataset();
    setState({ syncStatus: 'checking', syncError: null });
    try {
      const publishedVersion = await apiClient.getDatasetVersion();
      return publishedVersion === savedVersion ? completeSync('upToDate') : await downloadDataset();
    } catch (error) {
      return failSync(error instanceof z.ZodError ? 'invalid' : 'network');
    }
  }

  /** Always checks the version. Resolves to the final `syncStatus`; concurrent calls share a run. */
  function refreshDataset() {
    pendingRefresh ??= syncDataset().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function refreshDatasetIfDue() {
    await getState().loadCachedDataset();
    if (savedVersion === null || isCheckDue(getState().checkedAt)) await refreshDataset();
  }

  return store;
}
