// KeyboardToolbar moves only between mounted inputs, so it stops at the edge of a virtualised list.
// This hook finds the next field in the data, and scrolls to its card if that is not mounted.
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { findAdjacentField, listVisibleFieldIds } from '@/domain/entries/dailyLog';
import { useSettings } from '@/hooks/useEnvironment';

function getFieldKey({ campaignId, fieldId }) {
  return `${campaignId} ${fieldId}`;
}

/** Moves the focus between the fields of rows, which the FlatList of listRef renders. */
export function useFieldFocus({ listRef, store, rows, showsAllFields }) {
  const { conversionEvent } = useSettings();
  const inputsRef = useRef(new Map());
  const pendingKeyRef = useRef(null);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => store.setState({ isTyping: false })),
      // Android can hide the keyboard without a blur, and then reopens it without a focus event.
      Keyboard.addListener('keyboardDidShow', () => store.setState({ isTyping: true })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [store]);

  function scrollToCard(campaignId) {
    const index = rows.findIndex((row) => row.campaign.id === campaignId);
    listRef.current.scrollToIndex({ index, animated: false });
  }

  function focusField(field) {
    const input = inputsRef.current.get(getFieldKey(field));
    pendingKeyRef.current = input ? null : getFieldKey(field);
    if (input) input.focus();
    else scrollToCard(field.campaignId);
  }

  return {
    /** The ref callback of a field's input. */
    registerInput(field, input) {
      const key = getFieldKey(field);
      inputsRef.current.set(key, input);
      if (input && pendingKeyRef.current === key) focusField(field);
    },

    /** Scrolls the field's card to the top of the list, and focuses the field. */
    revealField(field) {
      scrollToCard(field.campaignId);
      focusField(field);
    },

    /** step is 1 or -1. Moving past either end closes the keyboard. */
    moveFocus(step) {
      const { activeField, editsByCampaignId } = store.getState();
      if (!activeField) return;
      const getFieldIds = ({ campaign }) =>
        listVisibleFieldIds({
          conversionEvent,
          showsAllFields,
          edits: editsByCampaignId[campaign.id],
        });
      const field = findAdjacentField({ rows, getFieldIds, field: activeField, step });
      if (field) {
        focusField(field);
      } else {
        store.setState({ isTyping: false });
        Keyboard.dismiss();
      }
    },
  };
}
