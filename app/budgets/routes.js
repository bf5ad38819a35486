import { BudgetFormScreen } from './BudgetFormScreen';
import { BudgetScreen } from './BudgetScreen';

export const budgetRoutes = [
  { name: 'Budget', component: BudgetScreen },
  { name: 'BudgetForm', component: BudgetFormScreen, isForm: true },
];
