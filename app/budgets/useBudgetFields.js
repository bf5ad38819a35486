import { useState } from 'react';

import { requestConfirmation } from '@/context/feedbackStore';
import {
  createBudgetFieldsSchema,
  getBudgetFieldValues,
  resolveBudgetChange,
} from '@/domain/budgets/budgetForm';
import { describeBudget, describeReplacedBudgets } from '@/domain/budgets/budgetText';
import { useFormatter, useLocale, useToday } from '@/hooks/useEnvironment';

/**
 * The rules behind BudgetFields, for a form that keeps initialValues and schema under its `budget`
 * key. target is the second argument of resolveBudgetChange.
 */
export function useBudgetFields(target, { isOptional }) {
  const formatter = useFormatter();
  const today = useToday();
  const { decimalSeparator } = useLocale();
  // The form's own save reloads the budgets while it is still on screen.
  const [initialTarget] = useState(target);
  const { shownBudget } = initialTarget;
  const schema = createBudgetFieldsSchema(decimalSeparator, { isOptional });

  function getWarning({ deletedBudgetId, replacedBudgets }) {
    if (deletedBudgetId) {
      const message = `This removes the budget of ${describeBudget(shownBudget, formatter)}.`;
      return { title: 'Remove budget?', message, confirmLabel: 'Remove' };
    }
    if (replacedBudgets.length === 0) return null;
    const message = describeReplacedBudgets(replacedBudgets, formatter);
    return { title: 'Replace budget?', message, confirmLabel: 'Replace' };
  }

  return {
    schema,
    isOptional,
    shownBudget,
    initialValues: getBudgetFieldValues(shownBudget, today, formatter),

    /** Returns the Notice props that say what saving values does to stored budgets, or null. */
    getNotice(values) {
      const { data: draft } = schema.safeParse(values);
      if (!draft) return null;
      const change = resolveBudgetChange(draft, initialTarget);
      const warning = getWarning(change);
      if (warning) return { tone: 'warning', message: warning.message };
      if (!change.keepsShownBudget) return null;
      const keptText = describeBudget(shownBudget, formatter);
      return { tone: 'info', message: `This adds a new budget, and keeps ${keptText}.` };
    },

    /** Resolves with the budgetChange for draft, or with null if the user declines a deletion. */
    async confirmChange(draft) {
      const change = resolveBudgetChange(draft, initialTarget);
      const warning = getWarning(change);
      const isConfirmed =
        !warning || (await requestConfirmation({ ...warning, isDestructive: true }));
      return isConfirmed ? change : null;
    },
  };
}
