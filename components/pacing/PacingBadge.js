import { PACING_STATUSES } from '@/domain/budgets/pacing';

import { Badge } from '../Badge';

export function PacingBadge({ status }) {
  return <Badge {...PACING_STATUSES[status]} />;
}
