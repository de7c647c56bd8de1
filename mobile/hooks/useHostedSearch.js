import { MAX_QUERY_LENGTH } from '@baeumgil/core';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext.js';
import { useAppStore } from '../context/StoresContext.js';

const NO_OUTCOME = { institutions: null, isOffline: false };

/**
 * Asks the server for the matches of `query`. `institutions` is null unless a reply to the current
 * query holds every match. A reply from another dataset version starts a refresh.
 */
export function useHostedSearch(kind, query) {
  const { apiClient } = useServices();
  const version = useAppStore('dataset', (dataset) => dataset.version);
  const refreshDataset = useAppStore('dataset', (dataset) => dataset.refreshDataset);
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
      setOutcome({ query, isOffline, institutions: isComplete ? reply.institutions : null });
      if (!isOffline && reply.version !== version) refreshDataset();
    }

    requestMatches();
    return () => abortController.abort();
  }, [kind, query, version, apiClient, refreshDataset]);

  return outcome?.query === query ? outcome : NO_OUTCOME;
}
