import { useContext, useRef, useState } from 'react';

import { RepositoryContext } from '@/context/RepositoryContext';

/**
 * Runs long read-only work on demand, and returns { runTask, progress }. runTask(task) calls
 * task(repository, onProgress) and resolves with { value } or { error }. A call made while another
 * is pending resolves with {}. progress is the completed fraction, or null while idle.
 */
export function useRepositoryTask() {
  const repository = useContext(RepositoryContext);
  const [progress, setProgress] = useState(null);
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) return {};
    isRunningRef.current = true;
    setProgress(0);
    const result = await task(repository, setProgress).then(
      (value) => ({ value }),
      (error) => ({ error }),
    );
    isRunningRef.current = false;
    setProgress(null);
    return result;
  }

  return { runTask, progress };
}
