import { createSearchIndex, datasetSchema, searchInstitutions } from '@baeumgil/core';

/** The `limit` that the real client sends to `GET /search`. */
const SEARCH_LIMIT = 200;

/** Serves `institutions` as version '2026-05-01'. Notices come from the fake PushService instead. */
export function createFakeApiClient({ institutions, isOnline: isInitiallyOnline }) {
  let dataset = { version: '2026-05-01', institutions };
  let isOnline = isInitiallyOnline;

  function createEndpoint(getResponse) {
    return jest.fn(async (request) => {
      if (!isOnline) throw new Error('Network Error');
      return getResponse(request);
    });
  }

  return {
    getDatasetVersion: createEndpoint(() => dataset.version),
    downloadDataset: createEndpoint(() => datasetSchema.parse(dataset)),
    searchInstitutions: createEndpoint(({ kind, query }) => {
      const matches = searchInstitutions(createSearchIndex(dataset.institutions), { kind, query });
      return {
        version: dataset.version,
        totalCount: matches.length,
        institutions: matches.slice(0, SEARCH_LIMIT),
      };
    }),

    setOnline(isNowOnline) {
      isOnline = isNowOnline;
    },

    /** Replaces the served `{version, institutions}`. */
    publishDataset(nextDataset) {
      dataset = nextDataset;
    },
  };
}
