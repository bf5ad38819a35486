import { act, render } from '@testing-library/react-native';

import { App } from '@/app/App';
import { useFeedbackStore } from '@/context/feedbackStore';
import { resetViewState } from '@/context/viewStore';

import { saveSettings } from './builders';
import { createFakeServices } from './fakes/createFakeServices';
import { createInMemoryRepository } from './fakes/createInMemoryRepository';

/** Returns an empty repository whose user has completed onboarding. */
export async function createOnboardedRepository(settings) {
  const repository = await createInMemoryRepository();
  await saveSettings(repository, settings);
  return repository;
}

/** Runs pending queries, zero-delay timers, and the renders and queries that they cause. */
export async function flushUpdates() {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/**
 * Renders the whole app on repository and returns its services. options.today and options.locale
 * configure the fakes, and options.services replaces any of them.
 */
export async function renderApp(repository, options = {}) {
  resetViewState();
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  const services = { ...createFakeServices({ repository, ...options }), ...options.services };
  render(<App services={services} />);
  await flushUpdates();
  return services;
}
