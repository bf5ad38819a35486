import { createStore } from 'zustand';

const INITIAL_STATE = {
  editsByCampaignId: {},
  showsErrors: false,
  activeField: null,
  isTyping: false,
};

/**
 * Holds the unsaved state of one Daily log screen outside React, so that a keystroke renders only
 * its own card, and a card that the list unmounts keeps its text. activeField is the
 * { campaignId, fieldId } that last had the focus. isTyping lasts from a focus until the keyboard
 * closes, so it also holds with a hardware keyboard.
 */
export function createLogStore() {
  return createStore((setState) => ({
    ...INITIAL_STATE,
    resetEdits: () => setState(INITIAL_STATE),
    setFieldText: ({ campaignId, fieldId }, text) =>
      setState(({ editsByCampaignId }) => ({
        editsByCampaignId: {
          ...editsByCampaignId,
          [campaignId]: { ...editsByCampaignId[campaignId], [fieldId]: text },
        },
      })),
  }));
}
