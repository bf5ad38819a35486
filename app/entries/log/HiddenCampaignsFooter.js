import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useEnvironment';

/** Offers the campaigns that do not run on the log's date, because their entries still count. */
export function HiddenCampaignsFooter({ campaignCount, isLogEmpty, onShow }) {
  const { formatCountOf } = useFormatter();
  if (!isLogEmpty) {
    return (
      <TextButton
        label={`Show ${formatCountOf(campaignCount, 'other campaign')}`}
        onPress={onShow}
      />
    );
  }
  return (
    <EmptyState
      icon="megaphone-outline"
      title="No campaign on this day"
      message="This day is outside your campaigns’ dates. You can still log it, and it counts."
    >
      <Button label="Show all campaigns" isFlexible onPress={onShow} />
    </EmptyState>
  );
}
