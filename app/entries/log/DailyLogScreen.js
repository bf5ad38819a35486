import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { DatePickerDialog } from '@/components/fields/DatePickerDialog';
import { IconButton } from '@/components/IconButton';
import { QueryStatus } from '@/components/QueryStatus';
import { FormFrame } from '@/components/screen/FormFrame';
import { FormList } from '@/components/screen/FormList';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { SIZES } from '@/constants/theme';
import { getDayStripRange } from '@/domain/entries/dailyLog';
import { createLogSchemas } from '@/domain/entries/dailyLogChanges';
import { getMaximumEntryDate } from '@/domain/fieldSchemas';
import { useFormatter, useLocale, useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadDailyLog } from '../loadDailyLog';
import { NoCampaignState } from '../NoCampaignState';
import { DayStrip } from './DayStrip';
import { HiddenCampaignsFooter } from './HiddenCampaignsFooter';
import { LogCard } from './LogCard';
import { LogFooter } from './LogFooter';
import { createLogStore } from './logStore';
import { useFieldFocus } from './useFieldFocus';
import { useLogActions } from './useLogActions';

const NO_ROWS = [];

/** Edits every campaign's figures for one date, and saves them in one transaction. */
export function DailyLogScreen() {
  const today = useToday();
  const { formatDateWithWeekday } = useFormatter();
  const schemas = createLogSchemas(useLocale().decimalSeparator);
  const [store] = useState(createLogStore);
  const [date, setDate] = useState(today);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const [showsAllCampaigns, setShowsAllCampaigns] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const listRef = useRef(null);

  const stripRange = getDayStripRange(date, today);
  const query = useRepositoryQuery(loadDailyLog, { date, stripRange, showsAllCampaigns });
  const rows = query.data?.rows ?? NO_ROWS;
  const hiddenCampaignCount = query.data?.hiddenCampaignCount;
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
      <FormList
        footerHeight={footerHeight}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.campaign.id}
        renderItem={({ item }) => (
          <LogCard {...{ store, schemas, focus, showsAllFields }} row={item} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={hiddenCampaignCount === 0 ? <NoCampaignState date={date} /> : null}
        ListFooterComponent={
          hiddenCampaignCount > 0 ? (
            <HiddenCampaignsFooter
              campaignCount={hiddenCampaignCount}
              isLogEmpty={rows.length === 0}
              onShow={() => setShowsAllCampaigns(true)}
            />
          ) : null
        }
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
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
  dateRow: { minHeight: SIZES.touchTarget, rowGap: 0, alignContent: 'center' },
});
