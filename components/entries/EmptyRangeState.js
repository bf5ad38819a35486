import { EmptyState } from '../EmptyState';
import { AddEntryButtons } from './AddEntryButtons';

export function EmptyRangeState({ scope, range }) {
  return (
    <EmptyState
      title="No data in this range"
      message="Add what you spent and what came back, and your totals appear here."
    >
      <AddEntryButtons scope={scope} range={range} />
    </EmptyState>
  );
}
