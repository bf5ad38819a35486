import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { MetricStat } from '@/components/figures/MetricStat';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { getEfficiencyMetricId, projectTotals } from '@/domain/plans/projection';
import { describeBaseline } from '@/domain/plans/scenarioText';

import { PctBadge } from './PctBadge';
import { ProjectionHeadline } from './ProjectionHeadline';
import { TargetHeading } from '../budgetPlans/TargetHeading';

export function ScenarioCard({ scenario, style }) {
  const navigation = useNavigation();
  const { id, name, target, baseline, baselineDays } = scenario;
  const projection = projectTotals(baseline, scenario);

  return (
    <Card
      testID="scenario-card"
      style={style}
      onPress={() => navigation.navigate('Scenario', { id })}
    >
      <TargetHeading
        target={target}
        title={name}
        subtitle={`${target.name} · ${describeBaseline(baselineDays)}`}
      />
      <Row wraps>
        <PctBadge label="Budget" pct={scenario.budgetChangePct} />
        <PctBadge label="CTR" pct={scenario.ctrChangePct} />
      </Row>
      <Divider />
      {projection ? (
        <Row align="flex-start">
          <Column style={{ flex: 3 }}>
            <ProjectionHeadline baseline={baseline} projection={projection} />
          </Column>
          <MetricStat
            metricId={getEfficiencyMetricId(baseline)}
            totals={projection}
            variant="figure"
            align="right"
          />
        </Row>
      ) : (
        <Notice message="Not enough data" />
      )}
    </Card>
  );
}
