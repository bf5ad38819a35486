import { LoadingFormScreen } from '@/components/screen/FormScreen';
import { useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadPlanEditor } from './loadPlanEditor';
import { PlanForm } from './PlanForm';

/** route.params is { id } to edit a draft, { sourceId } to copy a plan, or absent for a new plan. */
export function PlanEditorScreen({ route: { params = {} } }) {
  const { id, sourceId } = params;
  const query = useRepositoryQuery(loadPlanEditor, { id, sourceId, today: useToday() });
  const title = id ? 'Edit plan' : 'New plan';

  if (!query.data) return <LoadingFormScreen title={title} query={query} />;
  return <PlanForm title={title} data={query.data} />;
}
