// Each interaction finds its control by role and label, then waits for the app to settle.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushUpdates } from './renderApp';

export async function fireAndFlush(element, eventName, ...args) {
  await act(async () => {
    fireEvent(element, eventName, ...args);
  });
  await flushUpdates();
}

export function pressButton(name) {
  return fireAndFlush(screen.getByRole('button', { name }), 'press');
}

/** Presses the button twice before the app can respond to the first press. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

/** Selects a chip, a segment or a sheet option. */
export function selectRadio(name) {
  return fireAndFlush(screen.getByRole('radio', { name }), 'press');
}

export function openTab(name) {
  return fireAndFlush(screen.getByLabelText(name), 'press');
}

export function typeText(label, text) {
  return fireAndFlush(screen.getByLabelText(label), 'changeText', text);
}

/** Opens the date picker with the button buttonName, and chooses date. */
export async function pickDate(buttonName, date) {
  await pressButton(buttonName);
  await fireAndFlush(screen.getByTestId('date-picker'), 'select', date);
}

/** Chooses optionLabel in the platform picker of the field `label`. */
export async function pickOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
  const picker = screen.getAllByLabelText(label).find((element) => element.props.items);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  await fireAndFlush(picker, 'valueChange', picker.props.items[index].value, index);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Returns queries scoped to the KPI tile of metricId. */
export function getKpiTile(metricId) {
  return within(screen.getByTestId(`kpi-${metricId}`));
}

/** Chooses optionLabel in the menu of the dashboard's floating button. */
export async function openAddMenuOption(optionLabel) {
  await pressButton('Add figures');
  await pressButton(optionLabel);
}

/** From the dashboard, opens the entry row rowName of this month's breakdown. */
export async function openStoredEntry(rowName) {
  await pressButton('Breakdown');
  await selectRadio('Month');
  await pressButton(/^Mar 1 – Mar 18: /);
  await pressButton(rowName);
}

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

/** Opens the only plan in the Plan tab. */
export async function openPlan() {
  await openTab('Plan');
  await fireAndFlush(screen.getByTestId('plan-card'), 'press');
}

export async function openNewPlan() {
  await openTab('Plan');
  await pressButton('New plan');
}

export async function applyOpenPlan() {
  await pressButton('Apply plan');
  await pressButton('Apply');
}

export async function openScenarioList() {
  await openTab('Plan');
  await selectRadio('Scenarios');
}
