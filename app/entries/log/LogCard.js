import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ColorDot } from '@/components/ColorDot';
import { Field } from '@/components/fields/Field';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { splitIntoChunks } from '@/domain/arrays';
import { isCampaignRunningOn } from '@/domain/campaigns/campaigns';
import {
  getStoredValue,
  isFieldEditable,
  listVisibleFieldIds,
  LOG_FIELDS,
} from '@/domain/entries/dailyLog';
import { parseLogRow } from '@/domain/entries/dailyLogChanges';
import { useFormatter, useSettings } from '@/hooks/useEnvironment';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';

import { LogInput, LogSumButton } from './LogFields';

// Beyond either limit, a figure is not legible in a third of the card.
const MIN_THREE_COLUMN_WINDOW_WIDTH = 300;
const MAX_THREE_COLUMN_VALUE = 99_999_999;

/** One campaign's fields. It subscribes to its own edits only. */
export function LogCard({ row, store, schemas, focus, showsAllFields }) {
  const { campaign } = row;
  const { conversionEvent } = useSettings();
  const { formatMoney } = useFormatter();
  const scaledWindowWidth = useScaledWindowWidth();
  const edits = useStore(store, (state) => state.editsByCampaignId[campaign.id]);
  const showsErrors = useStore(store, (state) => state.showsErrors);

  const { values, errors } = parseLogRow({ row, edits, schemas });
  const fieldIds = listVisibleFieldIds({ conversionEvent, showsAllFields, edits });
  const hiddenSpendCents = fieldIds.includes('creative') ? 0 : values.creative + values.agency;
  // Typed values do not count, because a new column count would remount the focused input.
  const hasThreeColumns =
    conversionEvent === 'sales' &&
    scaledWindowWidth >= MIN_THREE_COLUMN_WINDOW_WIDTH &&
    fieldIds.every((fieldId) => getStoredValue(row, fieldId) <= MAX_THREE_COLUMN_VALUE);

  function describeErrors(lineFieldIds) {
    return lineFieldIds
      .filter((fieldId) => showsErrors && errors[fieldId])
      .map((fieldId) => `${LOG_FIELDS[fieldId].label}: ${errors[fieldId]}`)
      .join('\n');
  }

  function renderField(fieldId) {
    if (!isFieldEditable(row, fieldId)) return <LogSumButton row={row} fieldId={fieldId} />;
    return (
      <LogInput
        {...{ row, fieldId, store, focus }}
        editedText={edits?.[fieldId]}
        hasError={showsErrors && fieldId in errors}
      />
    );
  }

  return (
    <Card gap="sm" style={styles.card}>
      <Row>
        <ColorDot color={campaign.color} />
        <AppText variant="bodyStrong" role="heading" numberOfLines={3} style={styles.name}>
          {campaign.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.channel}>
          {campaign.channelName}
        </AppText>
      </Row>
      {splitIntoChunks(fieldIds, hasThreeColumns ? 3 : 2).map((lineFieldIds) => (
        <Field key={lineFieldIds[0]} error={describeErrors(lineFieldIds)}>
          <Row align="flex-end">
            {lineFieldIds.map((fieldId) => (
              <Column key={fieldId} gap="xs" isFlexible>
                <AppText variant="caption" color="textSecondary">
                  {LOG_FIELDS[fieldId].label}
                </AppText>
                {renderField(fieldId)}
              </Column>
            ))}
          </Row>
        </Field>
      ))}
      {hiddenSpendCents > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`Plus ${formatMoney(hiddenSpendCents)} in creative and agency costs`}
        </AppText>
      )}
      {!isCampaignRunningOn(campaign, row.date) && (
        <AppText variant="caption" color="textSecondary">
          Not running on this day. Its entries still count.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  name: { flex: 1 },
  channel: { maxWidth: '40%' },
});
