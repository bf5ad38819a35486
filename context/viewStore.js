import { create } from 'zustand';

import { DEFAULT_SELECTION } from '@/domain/reportingPeriod';

/** View state that is shared between screens and not persisted. */
export const useViewStore = create(() => ({
  selection: DEFAULT_SELECTION,
  granularity: 'day',
  channelId: null,
  campaignFilter: 'active',
  campaignSort: 'spend',
}));

export function updateViewState(changes) {
  useViewStore.setState(changes);
}

export function resetViewState() {
  useViewStore.setState(useViewStore.getInitialState());
}
