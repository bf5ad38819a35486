import { BreakdownScreen } from './BreakdownScreen';
import { EntriesScreen } from './EntriesScreen';

export const breakdownRoutes = [
  { name: 'Breakdown', component: BreakdownScreen },
  { name: 'Entries', component: EntriesScreen },
];
