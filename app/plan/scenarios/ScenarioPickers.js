import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { HeaderPill } from '@/components/HeaderPill';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Row } from '@/components/Stack';
import { listBaselineDayCounts } from '@/domain/plans/scenarios';
import { describeBaseline } from '@/domain/plans/scenarioText';

import { createTargetOption } from '../targetOptions';

/** The header's choices of target and baseline window. */
export function ScenarioPickers({ targets, inputs, savedBaselineDays, onChange }) {
  const baselineOptions = listBaselineDayCounts(savedBaselineDays).map((dayCount) => ({
    value: dayCount,
    label: describeBaseline(dayCount),
  }));
  return (
    <Row>
      <PickerPill
        title="Channel or campaign"
        options={targets.map(createTargetOption)}
        value={inputs.targetId}
        onSelect={(targetId) => onChange({ targetId })}
      />
      <PickerPill
        title="Baseline"
        options={baselineOptions}
        value={inputs.baselineDays}
        onSelect={(baselineDays) => onChange({ baselineDays })}
        style={styles.fixed}
      />
    </Row>
  );
}

function PickerPill({ style, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <HeaderPill
        opensMenu
        label={label}
        aria-label={`${sheetProps.title}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fixed: { flexShrink: 0 },
});
