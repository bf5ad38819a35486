import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FittedText } from '@/components/FittedText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { summariseLog } from '@/domain/dailyLogChanges';
import { useFormatter } from '@/hooks/useEnvironment';

/** The day's running total and Save. While a field is active it is the keyboard's toolbar too. */
export function LogFooter({ store, rows, schemas, isPending, onMoveFocus, onSave }) {
  const { formatCountOf, formatMoney } = useFormatter();
  const editsByCampaignId = useStore(store, (state) => state.editsByCampaignId);
  const hasActiveField = useStore(store, (state) => state.activeField !== null);
  const { filledRowCount, spendCents } = summariseLog({ rows, editsByCampaignId, schemas });
  const rowCountText = hasActiveField ? rows.length : formatCountOf(rows.length, 'campaign');

  return (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {`${filledRowCount} of ${rowCountText}`}
        </AppText>
        <FittedText>{formatMoney(spendCents) + (hasActiveField ? '' : ' spend')}</FittedText>
      </Column>
      {hasActiveField && (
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
      <Column isFlexible={!hasActiveField}>
        <Button label="Save day" isPending={isPending} onPress={onSave} />
      </Column>
    </Row>
  );
}
