import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { ApiError } from '../../../src/services/api/ApiError';
import { createQueryClient } from '../../../src/services/query/queryClient';

const JOBS_KEY = ['jobs', 'list'];

const succeed = async () => {};
const failWith = (status) => () => Promise.reject(new ApiError({ code: 'unexpected', status }));

function runMutation(queryClient, mutationFn, invalidates) {
  const observer = new MutationObserver(queryClient, { mutationFn, meta: { invalidates } });
  return Promise.allSettled([observer.mutate()]);
}

test.each([
  ['a success invalidates a listed root', succeed, ['jobs'], true],
  ['a success leaves another root valid', succeed, ['leads'], false],
  ['a conflict invalidates a listed root', failWith(409), ['jobs'], true],
  ['a validation error leaves a listed root valid', failWith(422), ['jobs'], false],
])('%s', async (_name, mutationFn, roots, isInvalidated) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(JOBS_KEY, ['job-1']);

  await runMutation(queryClient, mutationFn, roots);

  expect(queryClient.getQueryState(JOBS_KEY).isInvalidated).toBe(isInvalidated);
});

test("a success restarts a listed root's first request, which began before the write", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(['job-1']);
  new QueryObserver(queryClient, { queryKey: JOBS_KEY, queryFn }).subscribe(() => {});

  await runMutation(queryClient, succeed, ['jobs']);

  await waitFor(() => expect(queryClient.getQueryData(JOBS_KEY)).toEqual(['job-1']));
});
