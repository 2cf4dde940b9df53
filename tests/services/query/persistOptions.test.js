import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '../../../src/services/api/ApiError';
import { createPersistOptions } from '../../../src/services/query/persistOptions';
import { createQueryClient } from '../../../src/services/query/queryClient';
import { createAccountStorage } from '../../../src/services/storage/storage';

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(['jobs', 'list'], ['job-1']);
});

async function restartClient() {
  const options = createPersistOptions(createAccountStorage('account-1'));
  await persistQueryClientSave({ ...options, queryClient });
  queryClient = createQueryClient();
  await persistQueryClientRestore({ ...options, queryClient });
}

function failRefetch(error) {
  const queryFn = () => Promise.reject(error);
  return queryClient.prefetchQuery({ queryKey: ['jobs', 'list'], queryFn, staleTime: 0 });
}

test('after a restart, a result whose refetch failed offline is restored without the error', async () => {
  await failRefetch(new ApiError({ code: 'offline' }));

  await restartClient();

  expect(queryClient.getQueryState(['jobs', 'list'])).toMatchObject({
    data: ['job-1'],
    error: null,
  });
});

test('after a restart, a result whose refetch the server refused is gone', async () => {
  await failRefetch(new ApiError({ code: 'unexpected', status: 404 }));

  await restartClient();

  expect(queryClient.getQueryData(['jobs', 'list'])).toBeUndefined();
});

test('after a restart, of results that together exceed the size limit, the oldest is gone', async () => {
  queryClient.setQueryData(['older'], 'x'.repeat(600_000), { updatedAt: 1 });
  queryClient.setQueryData(['newer'], 'x'.repeat(600_000), { updatedAt: 2 });

  await restartClient();

  const keys = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey);
  expect(keys).toEqual([['jobs', 'list'], ['newer']]);
});
