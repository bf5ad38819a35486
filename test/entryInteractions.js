import { pressButton, selectRadio } from './interactions';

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
