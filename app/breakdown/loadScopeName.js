import { loadTarget } from '../budgets/loadTarget';

/** Returns the name of the channel or campaign in scope, or null when it has been deleted. */
export async function loadScopeName(repository, scope) {
  if (!scope) return 'All channels';
  const target = await loadTarget(repository, scope);
  return target?.name ?? null;
}
