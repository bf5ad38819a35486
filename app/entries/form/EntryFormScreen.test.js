import { screen } from '@testing-library/react-native';

import { addCampaign, addSpendEntry, getDateDaysAgo, TODAY } from '@/test/builders';
import {
  fireAndFlush,
  openAddMenuOption,
  openStoredEntry,
  pickDate,
  pressButton,
  pressButtonTwice,
  selectRadio,
  typeText,
} from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

const SAVE_ERROR_MESSAGE = 'Could not save — try again';

let repository;
let campaignId;

beforeEach(async () => {
  repository = await createOnboardedRepository();
  campaignId = await addCampaign(repository);
});

const listEntries = () => repository.listEntries({});

async function openForm(optionLabel, options) {
  await renderApp(repository, options);
  await openAddMenuOption(optionLabel);
}

describe('adding', () => {
  test('stores the chosen category, date and note', async () => {
    await openForm('Add spend');

    await typeText('Amount', '1,234.50');
    await selectRadio('Creative');
    await selectRadio('Yesterday');
    await typeText('Note', 'Photos');
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([
      {
        campaignId,
        amountCents: 1234_50,
        category: 'creative',
        date: '2027-03-17',
        note: 'Photos',
      },
    ]);
  });

  test('hides Revenue for a type other than sales', async () => {
    await openForm('Add result');

    await selectRadio('Clicks');

    expect(screen.queryByLabelText('Revenue')).toBeNull();
  });

  test('preselects the last-used campaign after a restart', async () => {
    await addCampaign(repository, { name: 'Winter sale' });
    await openForm('Add result');
    await pressButton('Campaign, Choose');
    await selectRadio('Winter sale');
    await typeText('Quantity', '2');
    await pressButton('Save');
    screen.unmount();

    await openForm('Add spend');

    expect(screen.getByRole('button', { name: 'Campaign, Winter sale' })).toBeOnTheScreen();
  });

  test('shows a note for a date outside the campaign dates', async () => {
    await openForm('Add spend');

    await selectRadio('Pick');
    await fireAndFlush(screen.getByTestId('date-picker'), 'select', '2025-12-31');

    expect(screen.getByText(/^Outside this campaign’s dates/)).toBeOnTheScreen();
  });

  test('shows a note when an identical entry exists', async () => {
    await addSpendEntry(repository, { campaignId, amountCents: 40_00 });
    await openForm('Add spend');

    await typeText('Amount', '40');

    expect(screen.getByText('An identical entry already exists.')).toBeOnTheScreen();
  });

  test('"Save and add another" clears the amount and keeps the choices', async () => {
    await openForm('Add spend');
    await selectRadio('Agency');
    await typeText('Amount', '10');

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Agency' })).toBeChecked();
  });

  test('writes one entry for two taps on Save', async () => {
    await openForm('Add spend');
    await typeText('Amount', '10');

    await pressButtonTwice('Save');

    expect(await listEntries()).toHaveLength(1);
  });

  test('keeps the typed amount and shows the error when the write fails', async () => {
    await openForm('Add spend');
    await typeText('Amount', '10');
    repository.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
  });

  test('requests confirmation before closing with a typed amount', async () => {
    await openForm('Add spend');
    await typeText('Amount', '10');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await addSpendEntry(repository, { campaignId, amountCents: 19_99, date: getDateDaysAgo(3) });
    await renderApp(repository);
    await openStoredEntry(/^Media/);
  });

  test('shows the exact stored amount', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('19.99');
  });

  test('does not report the entry as identical to itself', () => {
    expect(screen.queryByText('An identical entry already exists.')).toBeNull();
  });

  test('"Duplicate" adds a copy dated today and keeps the original', async () => {
    await pressButton('Duplicate');
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([
      { date: TODAY, amountCents: 19_99 },
      { date: getDateDaysAgo(3), amountCents: 19_99 },
    ]);
  });

  test('Undo restores a deleted entry', async () => {
    const expectedEntries = await listEntries();
    await pressButton('Delete entry');

    await pressButton('Undo');

    expect(await listEntries()).toEqual(expectedEntries);
  });

  test('a failed Undo shows the save error', async () => {
    await pressButton('Delete entry');
    repository.failNextWrite();

    await pressButton('Undo');

    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  test('a failed Undo can be retried', async () => {
    await pressButton('Delete entry');
    repository.failNextWrite();
    await pressButton('Undo');

    await pressButton('Undo');

    expect(await listEntries()).toHaveLength(1);
  });
});

describe('100.00 distributed over three days', () => {
  beforeEach(async () => {
    await openForm('Add spend');
    await typeText('Amount', '100');
    await pressButton('Spread over dates');
    await pickDate(/^From, /, getDateDaysAgo(2));
  });

  async function openBatchDeletion() {
    await pressButton('Save');
    await openStoredEntry(/^Media, \$33.34/);
    await pressButton('Delete entry');
  }

  test('previews the daily amounts', () => {
    expect(screen.getByText('$33.34')).toBeOnTheScreen();
    expect(screen.getByText('$33.33 a day')).toBeOnTheScreen();
  });

  test('is stored as one batch', async () => {
    await pressButton('Save');

    const [entry] = await listEntries();
    const batchEntries = await repository.listBatchEntries(entry);
    expect(batchEntries.map(({ amountCents }) => amountCents)).toEqual([33_34, 33_33, 33_33]);
  });

  test.each([
    ['Delete this day only', 2],
    ['Delete all 3 days', 0],
  ])('"%s" leaves %i entries', async (label, expectedCount) => {
    await openBatchDeletion();

    await pressButton(label);

    expect(await listEntries()).toHaveLength(expectedCount);
  });

  test('Undo restores the whole batch', async () => {
    await openBatchDeletion();
    const expectedEntries = await listEntries();
    await pressButton('Delete all 3 days');

    await pressButton('Undo');

    expect(await listEntries()).toEqual(expectedEntries);
  });
});
