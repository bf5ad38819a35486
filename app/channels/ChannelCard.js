import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChannelIcon } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Stat } from '@/components/Stat';
import { SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { METRICS } from '@/domain/metrics';
import { useFormatter } from '@/hooks/useEnvironment';
import { useFontScale } from '@/hooks/useFontScale';

import { ChannelBadges, ShareBars } from './ChannelShares';

const NAME_LINE_COUNT = 2;
const COST_PER_LEAD = { ...METRICS.cpa, label: 'Per lead' };

/** One cell of the grid. channel belongs to mix, the result of calculateChannelMix. */
export function ChannelCard({ channel, mix, onPress }) {
  const { formatValue, formatValueShort } = useFormatter();
  // Reserving every name line keeps the figures of adjacent cards aligned.
  const nameHeight = NAME_LINE_COUNT * TEXT_VARIANTS.labelStrong.lineHeight * useFontScale();
  const getStatProps = ({ label, unit, getValue }) => ({
    label,
    value: formatValueShort(getValue(channel), unit),
    exactValue: formatValue(getValue(channel), unit),
  });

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
        <Stat {...getStatProps(METRICS.spend)} variant="figure" flex={5} />
        <Stat
          {...getStatProps(mix.isLeadsOnly ? COST_PER_LEAD : METRICS.roas)}
          align="right"
          flex={4}
        />
      </Row>
      <Column gap="md">
        <ShareBars channel={channel} mix={mix} />
        <ChannelBadges channel={channel} mix={mix} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
});
