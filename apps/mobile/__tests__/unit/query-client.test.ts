import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {
  createPersistOptions,
  createQueryClient,
  getPersistenceOptions,
} from '../../src/services/query-client';
import { createMemoryCacheStorage } from '../helpers/test-dependencies';

async function getKeysAfterRestart(queryClient) {
  const persistOptions = createPersistOptions(createMemoryCacheStorage());
  await persistQueryClientSave({ queryClient, ...persistOptions });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...persistOptions,
  });
  return restoredClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey);
}

test('a query without persistence options is not stored', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ queryKey: ['search'], queryFn: () => [] });

  expect(await getKeysAfterRestart(queryClient)).toEqual([]);
});

test('only the newest queries of a kind are stored', async () => {
  const queryClient = createQueryClient();
  for (const cityKey of ['vienna', 'lisbon']) {
    await queryClient.prefetchQuery({
      queryKey: ['guide', cityKey],
      queryFn: () => ({}),
      ...getPersistenceOptions(1),
    });
    jest.advanceTimersByTime(1);
  }

  expect(await getKeysAfterRestart(queryClient)).toEqual([['guide', 'lisbon']]);
});

test('a query stays stored after its refetch fails', async () => {
  const queryClient = createQueryClient();
  const options = {
    queryKey: ['guide'],
    staleTime: 0,
    ...getPersistenceOptions(1),
  };
  await queryClient.prefetchQuery({ ...options, queryFn: () => ({}) });
  await queryClient.prefetchQuery({
    ...options,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(await getKeysAfterRestart(queryClient)).toEqual([['guide']]);
});
