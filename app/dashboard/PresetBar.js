import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { HeaderPill } from '@/components/HeaderPill';
import { RangeSheet } from '@/components/range/RangeSheet';
import { SPACING } from '@/constants/theme';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';

const PRESET_LABELS = { '7d': '7d', '30d': '30d', '90d': '90d', thisMonth: 'This month' };

export function PresetBar() {
  const { preset, selectPreset } = useReportingPeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Range presets"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {Object.entries(PRESET_LABELS).map(([value, label]) => (
        <PresetChip
          key={value}
          label={label}
          isSelected={value === preset}
          onPress={() => selectPreset(value)}
        />
      ))}
      <PresetChip
        label="Custom"
        isSelected={!(preset in PRESET_LABELS)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RangeSheet onClose={() => setIsSheetOpen(false)} />}
    </ScrollView>
  );
}

function PresetChip({ isSelected, ...pillProps }) {
  return (
    <HeaderPill
      role="radio"
      aria-checked={isSelected}
      isAccented={isSelected}
      style={styles.chip}
      {...pillProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.lg, marginVertical: -2 },
  content: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  chip: { flexGrow: 1, flexShrink: 0, minWidth: 44, paddingHorizontal: 5 },
});
