import { screen, within } from '@testing-library/react-native';

import { fireAndFlush, openTab, pressButton } from './interactions';

/** Opens the detail screen of the first campaign in the Campaigns tab. */
export async function openFirstCampaign() {
  await openTab('Campaigns');
  await fireAndFlush(screen.getAllByTestId('campaign-card')[0], 'press');
}

export async function openFirstCampaignForm() {
  await openFirstCampaign();
  await pressButton('Edit campaign');
}

/** Returns queries scoped to the pacing card. */
export function getPacingCard() {
  return within(screen.getByTestId('pacing-card'));
}

export function openPacingCard() {
  return fireAndFlush(screen.getByTestId('pacing-card'), 'press');
}
