import { useContext, useRef, useState } from 'react';

import { showToast } from '@/context/feedbackStore';
import { RepositoryContext } from '@/context/RepositoryContext';

import { useServices } from './useServices';

export const SAVE_ERROR_MESSAGE = 'Could not save — try again';

/**
 * Returns { mutate, isPending, errorMessage }. mutate(write) calls write(repository) and resolves
 * with { isSuccess, value }. A call made while another is pending writes nothing. A form shows
 * errorMessage itself; other callers pass showsErrorToast.
 */
export function useRepositoryMutation({ showsErrorToast = false } = {}) {
  const repository = useContext(RepositoryContext);
  const { haptics } = useServices();
  const [status, setStatus] = useState('idle');
  // State would be stale for a second tap within the same render.
  const isPendingRef = useRef(false);

  async function mutate(write) {
    if (isPendingRef.current) return { isSuccess: false };
    isPendingRef.current = true;
    setStatus('pending');
    try {
      const value = await write(repository);
      isPendingRef.current = false;
      setStatus('idle');
      haptics.playConfirmation();
      return { isSuccess: true, value };
    } catch {
      isPendingRef.current = false;
      setStatus('error');
      if (showsErrorToast) showToast({ message: SAVE_ERROR_MESSAGE });
      return { isSuccess: false };
    }
  }

  return {
    mutate,
    isPending: status === 'pending',
    errorMessage: status === 'error' ? SAVE_ERROR_MESSAGE : null,
  };
}
