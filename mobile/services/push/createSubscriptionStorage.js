import { z } from 'zod';

const STORAGE_KEY = 'pushSubscription';
const EMPTY_SUBSCRIPTION = { topics: [], cursor: null };

const subscriptionSchema = z.object({ topics: z.array(z.string()), cursor: z.string().nullable() });

/** A missing or corrupt value needs no backup: topics are derived from settings and favorites. */
function parseSubscription(text) {
  try {
    return subscriptionSchema.parse(JSON.parse(text));
  } catch {
    return EMPTY_SUBSCRIPTION;
  }
}

/** Persists `{topics, cursor}` as one value, so that the two always change together. */
export function createSubscriptionStorage(keyValueStorage) {
  let cachedSubscription = null;

  return {
    /** Resolves to the same object until the next successful write. */
    async readSubscription() {
      cachedSubscription ??= parseSubscription(await keyValueStorage.getItem(STORAGE_KEY));
      return cachedSubscription;
    },

    async writeSubscription(subscription) {
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(subscription));
      cachedSubscription = subscription;
    },
  };
}
