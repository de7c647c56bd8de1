import { datasetSchema, noticeFeedSchema, searchResponseSchema } from '@baeumgil/core';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** The largest `limit` that `GET /search` accepts. */
const SEARCH_LIMIT = 200;

const versionResponseSchema = datasetSchema.pick({ version: true });

/**
 * Creates the client of the Baeumgil API. Each method rejects with a `ZodError` when the response
 * body is invalid, and with an `AxiosError` on a network error, error status, timeout or abort.
 */
export function createApiClient({ baseUrl }) {
  const httpClient = axios.create({ baseURL: baseUrl });

  /**
   * Resolves to the response body. With `onProgress`, each received chunk restarts the timeout.
   * axios's own `timeout` is not used: it limits total time on Android but idle time on iOS.
   */
  async function getBody(
    path,
    { params, signal, onProgress, timeoutMs = REQUEST_TIMEOUT_MS } = {},
  ) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timeoutId = setTimeout(abortRequest, timeoutMs);

    function reportProgress({ progress }) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(abortRequest, timeoutMs);
      // A compressed response has no known total, and Android reports 0 bytes for every text chunk.
      onProgress(progress || null);
    }

    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await httpClient.get(path, {
        params,
        signal: controller.signal,
        onDownloadProgress: onProgress && reportProgress,
      });
      return response.data;
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    /** Resolves to the version string of the published dataset. */
    async getDatasetVersion() {
      return versionResponseSchema.parse(await getBody('/data/version')).version;
    },

    /** `onProgress` receives the downloaded fraction (0 to 1), or null when it is unknown. */
    async downloadDataset({ onProgress }) {
      return datasetSchema.parse(await getBody('/data/institutions.json', { onProgress }));
    },

    /** Never sends `types`, which would reveal a child's disability to the server. */
    async searchInstitutions({ kind, query, signal }) {
      const params = { kind, q: query, limit: SEARCH_LIMIT };
      return searchResponseSchema.parse(await getBody('/search', { params, signal }));
    },

    /** With `timeoutSeconds` this is a long poll. A null `cursor` replays the recent notices. */
    async getNotices({ topics, cursor, timeoutSeconds, signal }) {
      const params = { topics: topics.join(','), cursor, timeoutSeconds };
      const timeoutMs = (timeoutSeconds ?? 0) * 1000 + REQUEST_TIMEOUT_MS;
      return noticeFeedSchema.parse(await getBody('/notices', { params, signal, timeoutMs }));
    },
  };
}
