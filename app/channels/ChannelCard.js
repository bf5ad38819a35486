import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChannelIcon } from '@/components/ChannelIcon';
import { MetricStat } from '@/components/figures/MetricStat';
import { Column, Row } from '@/components/Stack';
import { SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';

import { ChannelLabel, ShareBars } from './ChannelShares';

const NAME_LINE_COUNT = 2;
const ROAS_PROPS = { metricId: 'roas', flex: 2 };
const COST_PER_LEAD_PROPS = { metricId: 'cpa', label: 'Per lead', flex: 3 };

/** One cell of the grid. channel belongs to mix, the result of calculateChannelMix. */
export function ChannelCard({ channel, mix, onPress }) {
  // Reserving every name line keeps the figures of adjacent cards aligned.
  const nameHeight = NAME_LINE_COUNT * TEXT_VARIANTS.labelStrong.lineHeight * useFontScale();

  return (
    <Card gap="sm" onPress={onPress} style={styles.card} testID="channel-card">
      <Row style={{ minHeight: nameHeight }}>
        <ChannelIcon source={channel} size={34} />
        <Column isFlexible>
          <AppText variant="labelStrong" numberOfLines={NAME_LINE_COUNT}>
            {channel.name}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs" align="flex-start">
        <MetricStat metricId="spend" totals={channel} variant="figure" flex={3} />
        <MetricStat
          {...(mix.isLeadsOnly ? COST_PER_LEAD_PROPS : ROAS_PROPS)}
          totals={channel}
          align="right"
        />
      </Row>
      <Column gap="md">
        <ShareBars channel={channel} mix={mix} />
        <ChannelLabel channel={channel} mix={mix} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
});
