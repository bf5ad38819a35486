// Both components take a channel of mix, which is the result of calculateChannelMix.
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import {
  CHANNEL_LABELS,
  getChannelLabelId,
  isBelowBreakEven,
} from '@/domain/channels/channelShares';
import { useFormatter } from '@/hooks/useEnvironment';

export function ShareBars({ channel, mix }) {
  return (
    <Column gap="sm">
      <ShareBar label="Spend share" share={channel.spendShare} color="spendSeries" />
      {mix.isLeadsOnly ? (
        <ShareBar label="Lead share" share={channel.conversionShare} color="success" />
      ) : (
        <ShareBar label="Revenue share" share={channel.revenueShare} color="revenueSeries" />
      )}
    </Column>
  );
}

export function ChannelLabel({ channel, mix }) {
  const labelId = getChannelLabelId(channel, mix);
  if (labelId === null) return null;
  return (
    <Column gap="sm">
      <Row>
        <Badge {...CHANNEL_LABELS[labelId]} />
      </Row>
      {isBelowBreakEven(channel) && (
        <Row gap="xs">
          <Icon name="trending-down" size={13} color="danger" />
          <Column isFlexible>
            <FittedText variant="captionStrong" color="danger">
              Below break-even
            </FittedText>
          </Column>
        </Row>
      )}
    </Column>
  );
}

function ShareBar({ label, share, color }) {
  const shareText = useFormatter().formatPercent(share);
  return (
    <Column gap="xs" accessible role="group" aria-label={`${label} ${shareText}`}>
      <Row gap="xs" align="flex-end">
        <Column isFlexible>
          <FittedText variant="caption" color="textSecondary">
            {label}
          </FittedText>
        </Column>
        <AppText variant="captionStrong">{shareText}</AppText>
      </Row>
      <ProgressBar fraction={share ?? 0} color={color} />
    </Column>
  );
}
