import { GRANULARITIES, listOptions } from '@/constants/options';
import { updateViewState, useViewStore } from '@/context/viewStore';

import { SegmentedControl } from '../SegmentedControl';

/** The shared day, week or month control. */
export function GranularityControl() {
  const granularity = useViewStore((state) => state.granularity);
  return (
    <SegmentedControl
      label="Group by"
      fitsContent
      options={listOptions(GRANULARITIES)}
      value={granularity}
      onChange={(value) => updateViewState({ granularity: value })}
    />
  );
}
