import { useEffect, useState } from 'react';

import { RepositoryContext } from '@/context/RepositoryContext';
import { NewerSchemaError } from '@/domain/errors';
import { useServices } from '@/hooks/useServices';

import { FatalErrorScreen } from './FatalErrorScreen';

/** Opens the repository once, and again on retry after a failure. */
export function RepositoryProvider({ children }) {
  const { openRepository } = useServices();
  const [{ repository, error }, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    openRepository().then(
      (openedRepository) => setResult({ repository: openedRepository }),
      (openError) => setResult({ error: openError }),
    );
  }, [openRepository, retryCount]);

  function handleRetry() {
    // Removing the button prevents a second connection from a repeated tap.
    setResult({});
    setRetryCount(retryCount + 1);
  }

  if (error) {
    const errorType = error instanceof NewerSchemaError ? 'newerSchema' : 'database';
    return <FatalErrorScreen errorType={errorType} onRetry={handleRetry} />;
  }
  return repository && <RepositoryContext value={repository}>{children}</RepositoryContext>;
}
