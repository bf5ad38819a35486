import { AppliedPlanScreen } from './AppliedPlanScreen';
import { PlanEditorScreen } from './PlanEditorScreen';
import { PlanScreen } from './PlanScreen';
import { ScenarioScreen } from './ScenarioScreen';

export const planRoutes = [
  { name: 'Plan', component: PlanScreen, tabIcon: 'calendar' },
  { name: 'PlanEditor', component: PlanEditorScreen, isForm: true },
  { name: 'AppliedPlan', component: AppliedPlanScreen },
  { name: 'Scenario', component: ScenarioScreen },
];
