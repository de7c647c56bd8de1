import { MAX_QUERY_LENGTH } from '@baeumgil/core';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext.js';
import { useAppStore, useStores } from '../context/StoresContext.js';

const NO_OUTCOME = { institutions: null, isOffline: false };

/**
 * Asks the server for the matches of `query`. `institutions` is null unless a reply to the current
 * query holds every match. A reply from another dataset version starts a refresh.
 */
export function useHostedSearch(kind, query) {
  const { apiClient } = useServices();
  const datasetStore = useStores().dataset;
  const localVersion = useAppStore('dataset', (dataset) => dataset.version);
  const [hostedVersion, setHostedVersion] = useState(null);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (query === '' || query.length > MAX_QUERY_LENGTH) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;

    async function requestMatches() {
      const reply = await apiClient.searchInstitutions({ kind, query, signal }).catch(() => null);
      if (signal.aborted) return;
      const isOffline = reply === null;
      const isComplete = !isOffline && reply.totalCount === reply.institutions.length;
      setOutcome({
        query,
        localVersion,
        isOffline,
        institutions: isComplete ? reply.institutions : null,
      });
      if (!isOffline) setHostedVersion(reply.version);
    }

    requestMatches();
    return () => abortController.abort();
  }, [kind, query, localVersion, apiClient]);

  useEffect(() => {
    const { version, refreshDataset } = datasetStore.getState();
    if (hostedVersion !== null && hostedVersion !== version) refreshDataset();
  }, [hostedVersion, datasetStore]);

  const isOutcomeCurrent = outcome?.query === query && outcome.localVersion === localVersion;
  return isOutcomeCurrent ? outcome : NO_OUTCOME;
}
