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
