import { useIsFocused } from '@react-navigation/native';

import { useRevisionQuery } from './useRevisionQuery';

/**
 * Runs load(repository, params) while the screen is focused: on mount, when params changes, and
 * after each commit. load is a module-level async function and params is JSON-serialisable.
 * Returns { data, error, isLoading, isStale, retry }. data is undefined until the first result and
 * is kept during a reload; isLoading is true while the first request runs, and isStale while data
 * belongs to earlier params.
 */
export function useRepositoryQuery(load, params) {
  return useRevisionQuery(load, params, useIsFocused());
}
