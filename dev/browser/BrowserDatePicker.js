import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlay/Sheet';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES } from '@/constants/theme';
import { addDays, addMonths, getMonthStartDate, getWeekStartDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

const GRID_CELL_COUNT = 42;

/** Stands in for services/DatePicker, whose native calendars do not exist in a browser. */
export function BrowserDatePicker({ title, value, maximumDate, weekStart, onSelect, onClose }) {
  const { colors } = useTheme();
  const { formatDateAs } = useFormatter();
  const [month, setMonth] = useState(getMonthStartDate(value));
  const firstDate = getWeekStartDate(month, weekStart);
  const dates = Array.from({ length: GRID_CELL_COUNT }, (_, index) => addDays(firstDate, index));
  const stepMonth = (monthCount) => setMonth(addMonths(month, monthCount));

  return (
    <Sheet title={title} onClose={onClose}>
      <Row gap="xs" justify="space-between">
        <IconButton
          label="Previous year"
          icon="play-back"
          size={14}
          onPress={() => stepMonth(-12)}
        />
        <IconButton label="Previous month" icon="chevron-back" onPress={() => stepMonth(-1)} />
        <AppText variant="bodyStrong">{formatDateAs(month, 'monthYear')}</AppText>
        <IconButton label="Next month" icon="chevron-forward" onPress={() => stepMonth(1)} />
        <IconButton label="Next year" icon="play-forward" size={14} onPress={() => stepMonth(12)} />
      </Row>
      <View style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <AppText key={date} variant="caption" align="center" style={styles.column}>
            {formatDateAs(date, 'weekdayInitial')}
          </AppText>
        ))}
        {dates.map((date) => (
          <Touchable
            key={date}
            aria-label={formatDateAs(date, 'full')}
            disabled={date > maximumDate}
            onPress={() => onSelect(date)}
            style={[
              styles.column,
              styles.day,
              date === value && { backgroundColor: colors.primary },
            ]}
          >
            <AppText color={getDayColor(date, value, month)}>{Number(date.slice(8))}</AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

function getDayColor(date, selectedDate, month) {
  if (date === selectedDate) return 'onPrimary';
  return getMonthStartDate(date) === month ? 'textPrimary' : 'textSecondary';
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  day: {
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
