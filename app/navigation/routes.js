// A route is { name, component }. tabIcon, a filled Ionicon, makes it a tab; isForm makes it slide
// up from the bottom. The order here is the order of the tabs.
import { breakdownRoutes } from '../breakdown/routes';
import { budgetRoutes } from '../budgets/routes';
import { campaignRoutes } from '../campaigns/routes';
import { channelRoutes } from '../channels/routes';
import { dashboardRoutes } from '../dashboard/routes';
import { entryRoutes } from '../entries/routes';
import { onboardingRoutes } from '../onboarding/routes';
import { planRoutes } from '../plan/routes';
import { settingsRoutes } from '../settings/routes';
import { signalRoutes } from '../signals/routes';

const ROUTES = [
  ...dashboardRoutes,
  ...campaignRoutes,
  ...channelRoutes,
  ...planRoutes,
  ...settingsRoutes,
  ...breakdownRoutes,
  ...budgetRoutes,
  ...entryRoutes,
  ...onboardingRoutes,
  ...signalRoutes,
];

export const TAB_ROUTES = ROUTES.filter((route) => route.tabIcon);
export const STACK_ROUTES = ROUTES.filter((route) => !route.tabIcon);
