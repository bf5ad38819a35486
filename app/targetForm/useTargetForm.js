import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showToast } from '@/context/feedbackStore';
import { findCurrentBudget } from '@/domain/budgets/budgets';
import { useToday } from '@/hooks/useEnvironment';
import { useForm } from '@/hooks/useForm';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

import { useBudgetFields } from '../budgets/useBudgetFields';
import { popDeletedRoutes } from '../navigation/popDeletedRoutes';

/**
 * The state of a channel or campaign form, whose target is saved together with its budget fields.
 *   id                                       the edited record, or undefined for a new one
 *   createSchema(budgetSchema)               returns the form's schema
 *   write(repository, record, budgetChange)  saves the record and resolves with its id
 *   onCreated(id)                            navigates on after a new record is saved
 */
export function useTargetForm({ id, budgets, initialValues, createSchema, write, onCreated }) {
  const navigation = useNavigation();
  const shownBudget = findCurrentBudget(budgets, useToday());
  const budgetFields = useBudgetFields({ budgets, shownBudget }, { isOptional: true });
  const { mutate, isPending, errorMessage } = useRepositoryMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    initialValues: { ...initialValues, budget: budgetFields.initialValues },
    schema: createSchema(budgetFields.schema),
  });

  async function saveTarget({ budget, ...fields }) {
    const budgetChange = await budgetFields.confirmChange(budget);
    if (!budgetChange) return;
    const { isSuccess, value: savedId } = await mutate((repository) =>
      write(repository, { ...fields, id }, budgetChange),
    );
    if (!isSuccess) return;
    if (id) form.close();
    else form.close(() => onCreated(savedId));
  }

  /** Runs writeDeletion(repository), then leaves the screens of all deletedRecords. */
  async function deleteTarget({ writeDeletion, deletedRecords, toastMessage }) {
    setIsDeleting(true);
    const { isSuccess } = await mutate(writeDeletion);
    setIsDeleting(false);
    if (!isSuccess) return;
    showToast({ message: toastMessage });
    form.close(() => popDeletedRoutes(navigation, deletedRecords));
  }

  return {
    form,
    budgetFields,
    isPending,
    isDeleting,
    errorMessage,
    submitForm: () => form.submit(saveTarget),
    deleteTarget,
  };
}
