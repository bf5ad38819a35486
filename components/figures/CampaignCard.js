import { METRICS } from '@/domain/metrics';
import { useFormatter } from '@/hooks/useEnvironment';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ChannelIcon } from '../IconTile';
import { PacingBadge } from '../pacing/PacingBadge';
import { Column, Row } from '../Stack';
import { Stat } from '../Stat';

const COLUMNS = [
  { metricId: 'spend', flex: 5 },
  { metricId: 'revenue', flex: 5 },
  { metricId: 'roas', flex: 3 },
  { metricId: 'conversions', flex: 6, align: 'right' },
];
const STATE_BADGES = {
  scheduled: { label: 'Scheduled', icon: 'time-outline', tone: 'info' },
  past: { label: 'Ended', icon: 'flag-outline' },
};

/**
 * campaign carries its totals, its `state` from getCampaignState, and the pacingStatus of its
 * running budget, if it has one.
 */
export function CampaignCard({ campaign, onPress, style }) {
  const { formatValue, formatValueShort } = useFormatter();
  const { name, channelName, state, pacingStatus } = campaign;
  return (
    <Card onPress={onPress} style={style} testID="campaign-card">
      <Row gap="md">
        <ChannelIcon source={campaign} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {channelName}
          </AppText>
        </Column>
        {state !== 'active' && <Badge {...STATE_BADGES[state]} />}
        {state === 'active' && pacingStatus && <PacingBadge status={pacingStatus} />}
      </Row>
      <Row gap="xs" align="flex-end">
        {COLUMNS.map(({ metricId, ...layoutProps }) => {
          const { label, unit, getValue } = METRICS[metricId];
          return (
            <Stat
              key={metricId}
              label={label}
              value={formatValueShort(getValue(campaign), unit)}
              exactValue={formatValue(getValue(campaign), unit)}
              {...layoutProps}
            />
          );
        })}
      </Row>
    </Card>
  );
}
