import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { DatePickerDialog } from '@/components/fields/DatePickerDialog';
import { IconButton } from '@/components/IconButton';
import { QueryStatus } from '@/components/QueryStatus';
import { FormFrame } from '@/components/screen/FormFrame';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { SIZES, SPACING } from '@/constants/theme';
import { getDayStripRange } from '@/domain/entries/dailyLog';
import { createLogSchemas } from '@/domain/entries/dailyLogChanges';
import { getMaximumEntryDate } from '@/domain/fieldSchemas';
import { useFormatter, useLocale, useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadDailyLog } from '../loadDailyLog';
import { NoCampaignState } from '../NoCampaignState';
import { DayStrip } from './DayStrip';
import { LogCard } from './LogCard';
import { LogFooter } from './LogFooter';
import { createLogStore } from './logStore';
import { useFieldFocus } from './useFieldFocus';
import { useLogActions } from './useLogActions';

const NO_ROWS = [];
const NO_RUNNING_CAMPAIGN_TEXT = {
  title: 'No campaign on this day',
  message: 'Choose another day, or create a campaign that covers this one.',
};
// The space below a focused input's caret, for the rest of its box and its error.
const FIELD_CLEARANCE = 56;

/** Edits every campaign's figures for one date, and saves them in one transaction. */
export function DailyLogScreen({ route }) {
  const today = useToday();
  const { formatDateWithWeekday } = useFormatter();
  const schemas = createLogSchemas(useLocale().decimalSeparator);
  const [store] = useState(createLogStore);
  const [date, setDate] = useState(route.params?.date ?? today);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const listRef = useRef(null);

  const stripRange = getDayStripRange(date, today);
  const query = useRepositoryQuery(loadDailyLog, { date, stripRange });
  const rows = query.data?.rows ?? NO_ROWS;
  const log = { store, rows, schemas };
  const focus = useFieldFocus({ listRef, store, rows, showsAllFields });
  const actions = useLogActions({
    ...log,
    date,
    onDateChange: setDate,
    onInvalidField: focus.revealField,
  });

  const header = (
    <Column gap="xs">
      <DayStrip
        range={stripRange}
        value={date}
        entryDates={query.data?.entryDates}
        onChange={actions.selectDate}
      />
      <Row wraps justify="space-between" style={styles.dateRow}>
        <AppText variant="bodyStrong">{formatDateWithWeekday(date)}</AppText>
        {rows.length > 0 && (
          <TextButton
            label={showsAllFields ? 'Show fewer fields' : 'Show clicks and more'}
            onPress={() => setShowsAllFields(!showsAllFields)}
          />
        )}
      </Row>
      <QueryStatus query={query} />
    </Column>
  );

  return (
    <FormFrame
      title="Daily log"
      errorMessage={actions.errorMessage}
      action={
        <IconButton
          label="Pick a date"
          icon="calendar-outline"
          onPress={() => setIsPickerOpen(true)}
        />
      }
      footer={
        rows.length > 0 && (
          <LogFooter
            date={date}
            {...log}
            isPending={actions.isPending}
            onMoveFocus={focus.moveFocus}
            onSave={actions.saveAndClose}
          />
        )
      }
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <FlatList
        ref={listRef}
        testID="daily-log"
        data={rows}
        keyExtractor={(row) => row.campaign.id}
        renderItem={({ item }) => (
          <LogCard {...{ store, schemas, focus, showsAllFields }} row={item} />
        )}
        renderScrollComponent={(props) => (
          <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + FIELD_CLEARANCE} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data && (
            <NoCampaignState {...(query.data.hasCampaigns && NO_RUNNING_CAMPAIGN_TEXT)} />
          )
        }
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        initialNumToRender={6}
        windowSize={5}
        // Android cannot focus an input that clipping has detached.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isPickerOpen && (
        <DatePickerDialog
          title="Date"
          value={date}
          maximumDate={getMaximumEntryDate(today)}
          onSelect={actions.selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  dateRow: { minHeight: SIZES.touchTarget, rowGap: 0, alignContent: 'center' },
});
