import { EmptyState } from '../EmptyState';
import { AddEntryButtons } from './AddEntryButtons';

/** params are passed on to the entry form. */
export function EmptyRangeState({ params }) {
  return (
    <EmptyState
      title="No data in this range"
      message="Add what you spent and what came back, and your totals appear here."
    >
      <AddEntryButtons params={params} />
    </EmptyState>
  );
}
