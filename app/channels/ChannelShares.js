// Both components take a channel of mix, which is the result of calculateChannelMix.
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { CHANNEL_LABELS, listChannelLabelIds } from '@/domain/channelShares';
import { useFormatter } from '@/hooks/useEnvironment';

export function ShareBars({ channel, mix }) {
  return (
    <Column gap="sm">
      <ShareBar label="Spend share" share={channel.spendShare} color="spendSeries" />
      {mix.isLeadsOnly ? (
        <ShareBar label="Lead share" share={channel.conversionShare} color="info" />
      ) : (
        <ShareBar label="Revenue share" share={channel.revenueShare} color="revenueSeries" />
      )}
    </Column>
  );
}

export function ChannelBadges({ channel, mix }) {
  const labelIds = listChannelLabelIds(channel, mix);
  if (labelIds.length === 0) return null;
  return (
    <Row gap="xs" wraps>
      {labelIds.map((labelId) => (
        <Badge key={labelId} {...CHANNEL_LABELS[labelId]} />
      ))}
    </Row>
  );
}

function ShareBar({ label, share, color }) {
  const shareText = useFormatter().formatPercent(share);
  return (
    <Column gap="xs" accessible role="group" aria-label={`${label} ${shareText}`}>
      <Row gap="xs" align="flex-end">
        <Column isFlexible>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Column>
        <AppText variant="captionStrong">{shareText}</AppText>
      </Row>
      <ProgressBar fraction={share ?? 0} color={color} />
    </Column>
  );
}
