import { updateViewState, useViewStore } from '@/context/viewStore';
import { RANGE_PRESETS, resolveReportingPeriod } from '@/domain/reportingPeriod';

import { useFormatter, useSettings, useToday } from './useEnvironment';

/** Returns the date range that all tabs share, resolved for today, with its label and controls. */
export function useReportingPeriod() {
  const selection = useViewStore((state) => state.selection);
  const today = useToday();
  const { weekStart } = useSettings();
  const { formatRange } = useFormatter();
  const period = resolveReportingPeriod(selection, { today, weekStart });
  const preset = selection.offset === 0 ? selection.preset : 'custom';

  return {
    ...period,
    preset,
    label: RANGE_PRESETS[preset]?.label ?? formatRange(period.range),
    canStepForward: selection.offset < 0 || period.range.endDate < today,
    stepRange: (stepCount) =>
      updateViewState({ selection: { ...selection, offset: selection.offset + stepCount } }),
    selectPreset: (nextPreset) => updateViewState({ selection: { preset: nextPreset, offset: 0 } }),
    selectCustomRange: (customRange) =>
      updateViewState({ selection: { preset: 'custom', offset: 0, customRange } }),
  };
}
