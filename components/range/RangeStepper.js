import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { RangeSheet } from './RangeSheet';

/** The shared range's dates on the green header, between step arrows. A tap opens RangeSheet. */
export function RangeStepper({ showsComparison = false }) {
  const period = useReportingPeriod();
  const { formatComparison, formatRange } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rangeText = formatRange(period.range);
  const comparisonText = showsComparison ? formatComparison(period) : '';

  return (
    <Row style={styles.stepper}>
      <IconButton
        label="Previous period"
        icon="chevron-back"
        size={18}
        variant="headerPlain"
        onPress={() => period.stepRange(-1)}
      />
      <Touchable
        aria-label={`Date range, ${rangeText} ${comparisonText}`.trim()}
        onPress={() => setIsSheetOpen(true)}
        style={styles.label}
      >
        <Row wraps justify="center" style={styles.text}>
          <AppText variant="labelStrong" color="headerText">
            {rangeText}
          </AppText>
          {showsComparison && (
            <AppText variant="footnote" color="headerTextSecondary">
              {comparisonText}
            </AppText>
          )}
        </Row>
      </Touchable>
      <IconButton
        label="Next period"
        icon="chevron-forward"
        size={18}
        variant="headerPlain"
        disabled={!period.canStepForward}
        onPress={() => period.stepRange(1)}
      />
      {isSheetOpen && <RangeSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
  text: { gap: 0, columnGap: SPACING.xs },
  label: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
