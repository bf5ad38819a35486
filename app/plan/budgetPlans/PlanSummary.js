import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { hasAmount } from '@/domain/plans/planRows';
import { describeExceededChannels } from '@/domain/plans/planText';

import { AllocationBar } from './AllocationBar';
import { ExpectedResultsCard } from './ExpectedResultsCard';

/** What follows a draft's rows: its split between channels and its expected results. */
export function PlanSummary({ rows }) {
  const warning = describeExceededChannels(rows);
  if (rows.length === 0) {
    return <Notice message="Add a row for each channel or campaign that should get a budget." />;
  }
  return (
    <Column gap="md">
      {warning && <Notice tone="warning" message={warning} />}
      {rows.some(hasAmount) && (
        <Card>
          <AppText variant="section" role="heading">
            Split by channel
          </AppText>
          <AllocationBar rows={rows} />
        </Card>
      )}
      <ExpectedResultsCard rows={rows} />
    </Column>
  );
}
