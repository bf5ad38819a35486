import { Platform } from 'react-native';

import { getLocalDate, getLocalNoon } from '@/domain/dates';
import { NewerSchemaError } from '@/domain/errors';
import { deviceServices } from '@/services/deviceServices';

import { createBrowserStandIns } from './browser/createBrowserStandIns';
import { DATASETS } from './data/datasets';
import { previewOptions } from './previewOptions';

const STARTUP_FAULTS = {
  open: new Error('Injected failure in openRepository'),
  newerSchema: new NewerSchemaError(2, 1),
};

const clock = previewOptions.today
  ? { getNow: () => getLocalNoon(previewOptions.today) }
  : deviceServices.clock;

export function loadDataset(repository, datasetName) {
  const records = DATASETS[datasetName]({ today: getLocalDate(clock.getNow()) });
  return repository.replaceAllRecords(records);
}

async function openSeededRepository() {
  const { dataset, fault } = previewOptions;
  if (fault) throw STARTUP_FAULTS[fault];
  const repository = await deviceServices.openRepository();
  if (dataset && !(await repository.getSettings())) await loadDataset(repository, dataset);
  // Browser tests replace this object's methods to provoke read and write errors.
  globalThis.previewRepository = repository;
  return repository;
}

let repositoryPromise;

/** App and SampleDataBar share one repository, and so one connection and queue. */
function openRepository() {
  repositoryPromise ??= openSeededRepository().catch((error) => {
    repositoryPromise = undefined;
    throw error;
  });
  return repositoryPromise;
}

export const devServices = {
  ...deviceServices,
  ...(Platform.OS === 'web' && createBrowserStandIns()),
  clock,
  openRepository,
};
