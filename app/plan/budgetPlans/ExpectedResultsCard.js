import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { projectPlan } from '@/domain/plans/planRows';
import { joinNames } from '@/domain/plans/planText';
import { useSettings } from '@/hooks/useEnvironment';

import { ResultStats } from './ResultStats';

/** rows carry their totals over the last 30 days. */
export function ExpectedResultsCard({ rows }) {
  const { conversionEvent } = useSettings();
  const { totals, excludedRows } = projectPlan(rows);

  return (
    <Card testID="expected-results">
      <AppText variant="section" role="heading">
        Expected results
      </AppText>
      {totals && <ResultStats totals={totals} />}
      {excludedRows.length > 0 && (
        <Notice
          tone="warning"
          message={`Not enough data for ${joinNames(excludedRows)}. A row needs spend and ${conversionEvent} in the last 30 days to count here.`}
        />
      )}
      {totals && (
        <Notice message="Assumes each amount performs like that channel or campaign did in the last 30 days. Large increases usually return less." />
      )}
      {!totals && excludedRows.length === 0 && (
        <Notice message="Enter an amount to see what it should bring in." />
      )}
    </Card>
  );
}
