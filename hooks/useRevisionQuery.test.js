import { act, renderHook } from '@testing-library/react-native';

import { RepositoryContext } from '@/context/RepositoryContext';
import { addChannel } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

import { useRevisionQuery } from './useRevisionQuery';

let repository;
let requests;

/** Records each call, so that a test settles them in any order. */
function loadDeferred() {
  return new Promise((resolve, reject) => requests.push({ resolve, reject }));
}

function renderQuery() {
  return renderHook(({ page, isEnabled }) => useRevisionQuery(loadDeferred, { page }, isEnabled), {
    initialProps: { page: 1, isEnabled: true },
    wrapper: ({ children }) => <RepositoryContext value={repository}>{children}</RepositoryContext>,
  });
}

async function renderLoadedQuery() {
  const hook = renderQuery();
  await act(async () => requests[0].resolve('first'));
  return hook;
}

beforeEach(async () => {
  repository = await createInMemoryRepository();
  requests = [];
});

test('keeps the last data while new params load', async () => {
  const { result, rerender } = await renderLoadedQuery();

  rerender({ page: 2 });

  expect(result.current).toMatchObject({ data: 'first', isStale: true });
});

test('drops a response that arrives after a newer request', async () => {
  const { result, rerender } = renderQuery();
  rerender({ page: 2 });

  await act(async () => requests[1].resolve('second'));
  await act(async () => requests[0].resolve('first'));

  expect(result.current.data).toBe('second');
});

test('drops data for earlier params after an error', async () => {
  const { result, rerender } = await renderLoadedQuery();
  rerender({ page: 2 });

  await act(async () => requests[1].reject(new Error('Injected read failure')));

  expect(result.current).toMatchObject({ data: undefined, error: expect.any(Error) });
});

test('reloads after a commit', async () => {
  await renderLoadedQuery();

  await addChannel(repository);

  expect(requests).toHaveLength(2);
});

test('defers the reload after a commit until it is enabled', async () => {
  const { rerender } = await renderLoadedQuery();
  rerender({ page: 1, isEnabled: false });

  await addChannel(repository);
  const requestCountWhileDisabled = requests.length;
  rerender({ page: 1, isEnabled: true });

  expect([requestCountWhileDisabled, requests.length]).toEqual([1, 2]);
});

test('skips the reload when it is enabled again without a commit', async () => {
  const { rerender } = await renderLoadedQuery();

  rerender({ page: 1, isEnabled: false });
  rerender({ page: 1, isEnabled: true });

  expect(requests).toHaveLength(1);
});
