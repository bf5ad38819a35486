import { EntryFormScreen } from './form/EntryFormScreen';
import { DailyLogScreen } from './log/DailyLogScreen';

export const entryRoutes = [
  { name: 'EntryForm', component: EntryFormScreen, isForm: true },
  { name: 'DailyLog', component: DailyLogScreen, isForm: true },
];
