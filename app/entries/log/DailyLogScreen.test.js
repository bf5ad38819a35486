import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { addCampaign, addResultEntry, addSpendEntry, getDateDaysAgo, TODAY } from '@/test/builders';
import {
  fireAndFlush,
  openAddMenuOption,
  pickDate,
  pressButton,
  pressButtonTwice,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

const SPEND_LABEL = 'Media spend, Spring sale';
const OTHER_SPEND_LABEL = 'Media spend, Winter sale';

let repository;
let campaignId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  campaignId = await addCampaign(repository);
  await addCampaign(repository, { name: 'Winter sale' });
});

const listEntries = () => repository.listEntries({});

async function openDailyLog() {
  await renderApp(repository);
  await openAddMenuOption('Daily log');
}

describe('saving', () => {
  test('writes the fields of every campaign in one transaction', async () => {
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');
    await typeText('Sales, Winter sale', '8');
    const initialRevision = repository.getRevision();

    await pressButton('Save day');

    expect(await listEntries()).toMatchObject([{ amountCents: 240_00 }, { quantity: 8 }]);
    expect(repository.getRevision()).toBe(initialRevision + 1);
  });

  test('updates the stored entry when the day is saved again', async () => {
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');
    await pressButton('Save day');
    await openAddMenuOption('Daily log');
    await typeText(SPEND_LABEL, '250');

    await pressButton('Save day');

    expect(await listEntries()).toMatchObject([{ amountCents: 250_00 }]);
  });

  test('writes once for two taps on "Save day"', async () => {
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');

    await pressButtonTwice('Save day');

    expect(await listEntries()).toHaveLength(1);
  });

  test('keeps the entries of hidden fields', async () => {
    await addResultEntry(repository, { campaignId, type: 'clicks', quantity: 70 });
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');

    await pressButton('Save day');

    expect(await listEntries()).toMatchObject([{ amountCents: 240_00 }, { quantity: 70 }]);
  });

  test('Undo restores the entry of a cleared field', async () => {
    await addSpendEntry(repository, { campaignId, note: 'Invoice 7' });
    await openDailyLog();
    await typeText(SPEND_LABEL, '');
    await pressButton('Save day');

    await pressButton('Undo');

    expect(await listEntries()).toMatchObject([{ note: 'Invoice 7' }]);
  });

  test('shows the field error and writes nothing when one field is invalid', async () => {
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');
    await typeText('Revenue, Winter sale', '80');

    await pressButton('Save day');

    expect(screen.getByText('Revenue: Enter sales, or clear this')).toBeOnTheScreen();
    expect(await listEntries()).toEqual([]);
  });

  test('keeps the typed text and shows the error when the write fails', async () => {
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');
    repository.failNextWrite();

    await pressButton('Save day');

    expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
    expect(screen.getByLabelText(SPEND_LABEL)).toHaveDisplayValue('240');
  });
});

describe('changing the date', () => {
  test('marks a day that has entries', async () => {
    await addSpendEntry(repository, { campaignId, date: getDateDaysAgo(1) });

    await openDailyLog();

    expect(screen.getByRole('radio', { name: 'Yesterday, has entries' })).toBeOnTheScreen();
  });

  test('shows the stored figures of a picked date', async () => {
    await addSpendEntry(repository, { campaignId, date: '2026-06-01', amountCents: 19_99 });
    await openDailyLog();

    await pickDate('Pick a date', '2026-06-01');

    expect(screen.getByLabelText(SPEND_LABEL)).toHaveDisplayValue('19.99');
  });

  test.each([
    ['Save and switch day', [{ date: TODAY }], ''],
    ['Discard', [], ''],
    ['Keep editing', [], '240'],
  ])('with unsaved edits, "%s" stores %j and shows %p', async (label, entries, expectedText) => {
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');
    await selectRadio('Yesterday');

    await pressButton(label);

    expect(await listEntries()).toMatchObject(entries);
    expect(screen.getByLabelText(SPEND_LABEL)).toHaveDisplayValue(expectedText);
  });

  test('ignores another day while a save is pending', async () => {
    await openDailyLog();
    await typeText(SPEND_LABEL, '240');
    jest.spyOn(repository, 'writeEntries').mockReturnValue(new Promise(() => {}));
    await pressButton('Save day');

    await selectRadio('Yesterday');

    expect(screen.queryByRole('button', { name: 'Save and switch day' })).toBeNull();
  });
});

describe('a field with several entries', () => {
  beforeEach(async () => {
    await addSpendEntry(repository, { campaignId, amountCents: 10_00 });
    await addSpendEntry(repository, { campaignId, amountCents: 5_50 });
    await openDailyLog();
    await typeText(OTHER_SPEND_LABEL, '77');

    await pressButton(`${SPEND_LABEL}, 15.50 in 2 entries`);
    await pressButton('Media, $5.50');
    await pressButton('Delete entry');
    await pressButton('Back');
  });

  test('refreshes after one of them is deleted', () => {
    expect(screen.getByLabelText(SPEND_LABEL)).toHaveDisplayValue('10.00');
  });

  test('keeps the text of other fields while its entries are open', () => {
    expect(screen.getByLabelText(OTHER_SPEND_LABEL)).toHaveDisplayValue('77');
  });
});

describe('typing', () => {
  beforeEach(openDailyLog);

  test('updates the total in the footer', async () => {
    await typeText(SPEND_LABEL, '240');
    await typeText(OTHER_SPEND_LABEL, '148.2');

    expect(screen.getByText('$388.20 spend')).toBeOnTheScreen();
  });

  test('does not render the card of another campaign', async () => {
    await typeText(SPEND_LABEL, '2');
    const initialProps = screen.getByLabelText(OTHER_SPEND_LABEL).props;

    await typeText(SPEND_LABEL, '24');

    expect(screen.getByLabelText(OTHER_SPEND_LABEL).props).toBe(initialProps);
  });

  test('requests confirmation before closing', async () => {
    await typeText(SPEND_LABEL, '240');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test.each([
    ['Next field', 'Revenue, Spring sale', OTHER_SPEND_LABEL],
    ['Previous field', OTHER_SPEND_LABEL, 'Revenue, Spring sale'],
  ])('"%s" moves the focus from "%s" to "%s"', async (buttonName, label, expectedLabel) => {
    await fireAndFlush(screen.getByLabelText(label), 'focus');

    await pressButton(buttonName);

    // React Native's Jest preset replaces focus with a mock that all inputs share.
    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe(expectedLabel);
  });
});
