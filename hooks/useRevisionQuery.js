import { useContext, useEffect, useRef, useState } from 'react';

import { RepositoryContext } from '@/context/RepositoryContext';

/** The implementation of useRepositoryQuery, for callers outside a navigator. */
export function useRevisionQuery(load, params = null, isEnabled = true) {
  const repository = useContext(RepositoryContext);
  const paramsJson = JSON.stringify(params);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({ data: undefined, error: null, paramsJson: null });
  const loadedKeyRef = useRef(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let pendingKey = null;

    async function runQuery() {
      const key = `${repository.getRevision()} ${retryCount} ${paramsJson}`;
      if (key === loadedKeyRef.current) return;
      pendingKey = key;
      const response = await load(repository, JSON.parse(paramsJson)).then(
        (data) => ({ data, error: null }),
        (error) => ({ error }),
      );
      if (key !== pendingKey) return;
      loadedKeyRef.current = key;
      setResult((previous) => ({
        // After an error, data for other params would be shown under the wrong heading.
        data: previous.paramsJson === paramsJson ? previous.data : undefined,
        ...response,
        paramsJson,
      }));
    }

    runQuery();
    const unsubscribe = repository.subscribe(runQuery);
    return () => {
      pendingKey = null;
      unsubscribe();
    };
  }, [repository, load, paramsJson, retryCount, isEnabled]);

  return {
    data: result.data,
    error: result.error,
    isLoading: isEnabled && result.paramsJson === null,
    isStale: result.paramsJson !== paramsJson,
    retry: () => setRetryCount((count) => count + 1),
  };
}
