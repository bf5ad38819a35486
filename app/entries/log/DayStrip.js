import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { listDates } from '@/domain/dates';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTheme } from '@/hooks/useTheme';

const VISIBLE_DAY_COUNT = 7;
const DAY_GAP = 6;

/** The dates of range in a row that scrolls to value. A dot marks each of entryDates. */
export function DayStrip({ range, value, entryDates = [], onChange }) {
  const scrollViewRef = useRef(null);
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width);
  const dates = listDates(range);
  const fittedWidth = (width - 2 * SPACING.lg + DAY_GAP) / VISIBLE_DAY_COUNT - DAY_GAP;
  const dayWidth = Math.max(SIZES.touchTarget, fittedWidth);
  const centredOffset =
    SPACING.lg + dates.indexOf(value) * (dayWidth + DAY_GAP) - (width - dayWidth) / 2;

  function scrollToValue() {
    scrollViewRef.current.scrollTo({ x: Math.max(0, centredOffset), animated: false });
  }

  const handleValueChange = useEffectEvent(scrollToValue);
  useEffect(() => handleValueChange(), [value, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onContentSizeChange={scrollToValue}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          width={dayWidth}
          isSelected={date === value}
          hasEntries={entryDates.includes(date)}
          onPress={() => onChange(date)}
        />
      ))}
    </ScrollView>
  );
}

function DayButton({ date, width, isSelected, hasEntries, onPress }) {
  const { colors, isDark } = useTheme();
  const { formatDateAs, formatRelativeDate } = useFormatter();
  const isToday = date === useToday();
  // The header green barely differs from the dark surface.
  const [selectedBackground, selectedColor] = isDark
    ? ['primary', 'onPrimary']
    : ['headerBackground', 'headerText'];
  const dotColor = isSelected ? selectedColor : 'primary';
  const dynamicStyle = {
    width,
    backgroundColor: colors[isSelected ? selectedBackground : 'surface'],
    borderColor: isToday && !isSelected ? colors.primary : colors.transparent,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatRelativeDate(date) + (hasEntries ? ', has entries' : '')}
      onPress={onPress}
      style={[styles.day, dynamicStyle]}
    >
      <AppText variant="caption" color={isSelected ? selectedColor : 'textSecondary'}>
        {formatDateAs(date, 'weekdayInitial')}
      </AppText>
      <AppText variant="number" color={isSelected ? selectedColor : 'textPrimary'}>
        {Number(date.slice(8))}
      </AppText>
      <ColorDot size={6} color={hasEntries ? dotColor : 'transparent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  content: { gap: DAY_GAP, paddingHorizontal: SPACING.lg },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
});
