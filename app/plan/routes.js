import { AppliedPlanScreen } from './budgetPlans/AppliedPlanScreen';
import { PlanEditorScreen } from './budgetPlans/PlanEditorScreen';
import { PlanScreen } from './PlanScreen';
import { ScenarioScreen } from './scenarios/ScenarioScreen';

export const planRoutes = [
  { name: 'Plan', component: PlanScreen, tabIcon: 'calendar' },
  { name: 'PlanEditor', component: PlanEditorScreen, isForm: true },
  { name: 'AppliedPlan', component: AppliedPlanScreen },
  { name: 'Scenario', component: ScenarioScreen },
];
