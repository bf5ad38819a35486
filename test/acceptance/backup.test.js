import { readFixtureRecords } from '@/test/backupFixtures';
import { addCampaign, addResultEntry, addSpendEntry } from '@/test/builders';
import { createPickedFile } from '@/test/fakes/createFakeFiles';
import { getKpiTile, openTab, pressButton } from '@/test/interactions';
import { createOnboardedRepository, renderApp } from '@/test/renderApp';

async function exportEraseAndImport(repository) {
  const { files } = await renderApp(repository);
  await openTab('Settings');
  await pressButton('Export all data');
  files.pickFile.mockResolvedValue(createPickedFile(files.shareText.mock.lastCall[0].text));

  await pressButton('Erase all data');
  await pressButton('Erase everything');
  expect(await repository.countRecords()).toMatchObject({ channels: 0, spendEntries: 0 });

  await pressButton('Restore a backup');
  await pressButton('Choose file');
  await pressButton('Import');
}

test('check 11: export, erase and import restore all records', async () => {
  const repository = await createOnboardedRepository();
  await repository.replaceAllRecords(readFixtureRecords());
  const expectedRecords = await repository.readAllRecords();

  await exportEraseAndImport(repository);

  expect(await repository.readAllRecords()).toEqual(expectedRecords);
});

test('check 11: export, erase and import restore the dashboard totals', async () => {
  const repository = await createOnboardedRepository({ currency: 'GBP' });
  const campaignId = await addCampaign(repository);
  await addSpendEntry(repository, { campaignId, amountCents: 10050 });
  await addResultEntry(repository, { campaignId, quantity: 4, revenueCents: 30000 });

  await exportEraseAndImport(repository);

  expect(getKpiTile('spend').getByText('£100.50')).toBeOnTheScreen();
  expect(getKpiTile('revenue').getByText('£300')).toBeOnTheScreen();
  expect(getKpiTile('conversions').getByText('4')).toBeOnTheScreen();
});
