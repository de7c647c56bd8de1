const CACHE_NAME = 'dataset';
const CACHE_KEY = '/institutions.json';

/** Uses Cache Storage because the dataset is close to the 5 MB quota of localStorage. */
export const browserDatasetFileStore = {
  async readText() {
    const response = await caches.match(CACHE_KEY, { cacheName: CACHE_NAME });
    return response ? response.text() : null;
  },

  async writeText(text) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(CACHE_KEY, new Response(text));
  },
};
