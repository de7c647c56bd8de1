import { useEffect, useState } from 'react';

import { createNavigationStore } from '../stores/createNavigationStore.js';
import { createToastStore } from '../stores/createToastStore.js';
import { loadStores } from '../stores/loadStores.js';
import { startSync } from '../stores/startSync.js';

/** Returns null until the stores are hydrated, then keeps them synchronized while mounted. */
export function useLoadedStores(services) {
  const [stores, setStores] = useState(null);

  useEffect(() => {
    loadStores(services).then((dataStores) =>
      setStores({ ...dataStores, navigation: createNavigationStore(), toast: createToastStore() }),
    );
  }, [services]);

  useEffect(() => (stores ? startSync(stores, services) : undefined), [stores, services]);

  return stores;
}
