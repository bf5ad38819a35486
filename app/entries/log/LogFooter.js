import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FittedText } from '@/components/FittedText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { summariseLog } from '@/domain/entries/dailyLogChanges';
import { useFormatter } from '@/hooks/useEnvironment';

/** The day's running total and Save. While the user types it is the keyboard's toolbar too. */
export function LogFooter({ store, rows, schemas, date, isPending, onMoveFocus, onSave }) {
  const { formatCountOf, formatDate, formatMoney } = useFormatter();
  const editsByCampaignId = useStore(store, (state) => state.editsByCampaignId);
  const isTyping = useStore(store, (state) => state.isTyping);
  const { filledRowCount, spendCents } = summariseLog({ rows, editsByCampaignId, schemas });
  const progressText = `${filledRowCount} of ${formatCountOf(rows.length, 'campaign')}`;

  return (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary">
          {isTyping ? formatDate(date) : progressText}
        </AppText>
        <FittedText>{formatMoney(spendCents) + (isTyping ? '' : ' spend')}</FittedText>
      </Column>
      {isTyping && (
        <Row gap="xs">
          <IconButton
            label="Previous field"
            icon="chevron-back"
            variant="tonal"
            onPress={() => onMoveFocus(-1)}
          />
          <IconButton
            label="Next field"
            icon="chevron-forward"
            variant="tonal"
            onPress={() => onMoveFocus(1)}
          />
        </Row>
      )}
      <Column isFlexible={!isTyping}>
        <Button label="Save day" isPending={isPending} onPress={onSave} />
      </Column>
    </Row>
  );
}
