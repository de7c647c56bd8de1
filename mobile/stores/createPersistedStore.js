import pick from 'lodash/pick.js';
import { z } from 'zod';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createValidatedStorage } from './createValidatedStorage.js';

const STORAGE_FORMAT_VERSION = 1;

/**
 * Resolves to a hydrated zustand store that is saved under `key`. It never rejects, and nothing can
 * write before hydration because the store is unreachable until then.
 *
 * `schema` is a `z.object` of the persisted fields; their `.default()` values are the initial state.
 * In `createActions(set, get)`, `set` returns the promise of its write, which rejects on failure.
 * Awaiting it is optional: every failure is also reported to `storageStatus`.
 */
export async function createPersistedStore(
  { services, storageStatus },
  { key, schema, createActions },
) {
  const store = createStore(
    persist((set, get) => ({ ...schema.parse({}), ...createActions(set, get) }), {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      storage: createValidatedStorage({
        keyValueStorage: services.keyValueStorage,
        storageStatus,
        valueSchema: z.object({ state: schema, version: z.literal(STORAGE_FORMAT_VERSION) }),
      }),
      partialize: (state) => pick(state, Object.keys(schema.shape)),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
