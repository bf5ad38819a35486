import { Badge } from '@/components/Badge';
import { getPlanState } from '@/domain/plans/planPeriods';
import { useToday } from '@/hooks/useEnvironment';

const STATE_BADGES = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'info' },
  expired: { label: 'Expired draft', icon: 'time-outline', tone: 'warning' },
  applied: { label: 'Applied', icon: 'checkmark', tone: 'success' },
  ended: { label: 'Applied, ended', icon: 'flag-outline' },
};

export function PlanBadge({ plan }) {
  return <Badge {...STATE_BADGES[getPlanState(plan, useToday())]} />;
}
