import { CalculationsScreen } from './CalculationsScreen';
import { RestoreScreen } from './RestoreScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, tabIcon: 'settings' },
  { name: 'Restore', component: RestoreScreen },
  { name: 'Calculations', component: CalculationsScreen },
];
