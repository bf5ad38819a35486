import isEqual from 'lodash.isequal';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DateField } from '@/components/fields/DateField';
import { Column, Row } from '@/components/Stack';
import { countDays, getMonthRange } from '@/domain/dates';
import { getEntriesRange, groupEntriesByFigure } from '@/domain/entries/entries';
import { getMaximumEntryDate } from '@/domain/fieldSchemas';
import { RANGE_PRESETS } from '@/domain/reportingPeriod';
import { useFormatter, useSettings, useToday } from '@/hooks/useEnvironment';

import { ChipGrid } from './ChipGrid';
import { describeEntriesTotal } from './entryText';

function listRangeOptions(calendar) {
  const { lastWeek, lastMonth, thisMonth } = RANGE_PRESETS;
  return [
    { value: 'lastWeek', label: lastWeek.label, range: lastWeek.getRange(calendar) },
    { value: 'lastMonth', label: lastMonth.label, range: lastMonth.getRange(calendar) },
    // A monthly fee covers the whole month, whereas the reporting preset stops at today.
    { value: 'thisMonth', label: thisMonth.label, range: getMonthRange(calendar.today) },
  ];
}

/** The form's range, with a preview of the daily entries that it produces. */
export function DistributionFields({ form }) {
  const today = useToday();
  const { weekStart } = useSettings();
  const { range } = form.values;
  const options = listRangeOptions({ today, weekStart });

  const getDateProps = (key) => ({
    value: range[key],
    error: form.errors[`range.${key}`],
    maximumDate: getMaximumEntryDate(today),
    onChange: (date) => form.setValues({ range: { ...range, [key]: date } }),
  });

  return (
    <Column gap="md">
      <ChipGrid
        label="Spread over"
        options={options}
        value={options.find((option) => isEqual(option.range, range))?.value}
        onChange={(preset) =>
          form.setValues({ range: options.find(({ value }) => value === preset).range })
        }
      />
      <Row align="flex-start">
        <DateField label="From" isFlexible {...getDateProps('startDate')} />
        <DateField
          label="To"
          minimumInitialDate={range.startDate}
          isFlexible
          {...getDateProps('endDate')}
        />
      </Row>
      <DistributionPreview entries={form.draftEntries} dayCount={countDays(range)} />
    </Column>
  );
}

function DistributionPreview({ entries, dayCount }) {
  const formatter = useFormatter();
  const { formatCountOf, formatRange } = formatter;
  if (!entries) {
    return (
      <AppText variant="footnote" color="textSecondary">
        The daily split appears here once the total and its dates are complete.
      </AppText>
    );
  }

  const emptyDayCount = dayCount - entries.length;
  return (
    <Card gap="sm">
      <AppText variant="bodyStrong">
        {formatCountOf(entries.length, 'daily entry', 'daily entries')}
      </AppText>
      {groupEntriesByFigure(entries).map((group) => (
        <Row key={group[0].date} gap="xs" wraps justify="space-between">
          <AppText variant="footnote" color="textSecondary">
            {formatRange(getEntriesRange(group))}
          </AppText>
          <AppText variant="numberSmall">
            {describeEntriesTotal([group[0]], formatter) +
              (group.length > 1 ? '\u00a0a\u00a0day' : '')}
          </AppText>
        </Row>
      ))}
      {emptyDayCount > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {`The total is too small to reach the last ${formatCountOf(emptyDayCount, 'day')}.`}
        </AppText>
      )}
    </Card>
  );
}
