import { create } from 'zustand';

/**
 * The dialog and the toast that App renders above every screen. footerHeight is that of the focused
 * screen's footer, which the toast must not cover.
 */
export const useFeedbackStore = create(() => ({ dialog: null, toast: null, footerHeight: 0 }));

/**
 * Shows a dialog and resolves with the value of the chosen action, or null when it is cancelled.
 * actions is [{ value, label, variant }], where variant is a Button variant.
 */
export function requestChoice({ title, message, actions, cancelLabel = 'Cancel' }) {
  useFeedbackStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(value) {
      useFeedbackStore.setState({ dialog: null });
      resolve(value);
    }
    useFeedbackStore.setState({ dialog: { title, message, actions, cancelLabel, close } });
  });
}

/** Shows a dialog with one action and resolves with whether the user chose it. */
export async function requestConfirmation({ confirmLabel, isDestructive = false, ...dialog }) {
  const variant = isDestructive ? 'danger' : 'primary';
  const actions = [{ value: true, label: confirmLabel, variant }];
  return (await requestChoice({ ...dialog, actions })) === true;
}

/** toast is { message, actionLabel?, onAction? }. */
export function showToast(toast) {
  useFeedbackStore.setState({ toast });
}

export function hideToast() {
  useFeedbackStore.setState({ toast: null });
}
