import isEqual from 'lodash.isequal';
import { useRef, useState } from 'react';

import { getFieldErrors } from '@/domain/fieldSchemas';

import { useLeaveGuard } from './useLeaveGuard';

/**
 * Holds a form's values and validates them with a zod schema. Errors appear at the first submit
 * and then follow the values. Leaving with changed values asks first.
 */
export function useForm({ initialValues, schema }) {
  const [savedValues, setSavedValues] = useState(initialValues);
  const [values, setAllValues] = useState(initialValues);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const isDirty = !isEqual(values, savedValues);
  const { isLeaving, leaveScreen } = useLeaveGuard(isDirty);
  const isSubmittingRef = useRef(false);
  const isClosedRef = useRef(false);

  const zodError = invalidSubmitCount > 0 && !isLeaving ? schema.safeParse(values).error : null;
  const errors = zodError ? getFieldErrors(zodError) : {};

  /** changes is an object of new values, or a function from the current values to one. */
  function setValues(changes) {
    setAllValues((previous) => ({
      ...previous,
      ...(typeof changes === 'function' ? changes(previous) : changes),
    }));
  }

  return {
    values,
    errors,
    invalidSubmitCount,
    setValues,

    getFieldProps: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => setValues({ [name]: value }),
    }),

    /** Calls onValid with the schema's output, unless a submit is pending or the form is closed. */
    async submit(onValid) {
      if (isSubmittingRef.current || isClosedRef.current) return;
      const result = schema.safeParse(values);
      if (!result.success) {
        setInvalidSubmitCount((count) => count + 1);
        return;
      }
      isSubmittingRef.current = true;
      await onValid(result.data).finally(() => {
        isSubmittingRef.current = false;
      });
    },

    /** Replaces the values and treats them as saved. */
    reset(nextValues) {
      setSavedValues(nextValues);
      setAllValues(nextValues);
      setInvalidSubmitCount(0);
    },

    /** Leaves the screen without asking: calls navigate, or goes back without it. */
    close(navigate) {
      isClosedRef.current = true;
      leaveScreen(navigate);
    },
  };
}
