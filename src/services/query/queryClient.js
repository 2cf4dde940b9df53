import { MutationCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const HTTP_CONFLICT = 409;

function shouldRetryQuery(failureCount, error) {
  return failureCount === 0 && (error.code === 'server_unreachable' || error.status >= 500);
}

/**
 * Creates the query client of one account. A mutation lists the query roots that it changes in
 * `meta.invalidates`. They refetch after a success, and after a conflict, which means that the
 * screen was out of date.
 */
export function createQueryClient() {
  function invalidateRoots(_data, error, _variables, _context, mutation) {
    if (!error || error.status === HTTP_CONFLICT) {
      for (const root of mutation.meta?.invalidates ?? []) {
        refetchQueries(queryClient, [root]);
      }
    }
  }

  // With networkMode 'always', an offline call fails at once instead of pausing.
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: invalidateRoots }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
        // Unused results are the offline cache. Their size is bounded when they are persisted.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** Unlike invalidation alone, this also restarts a query's first request, which may be outdated. */
export async function refetchQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Stores the result of a write. A read that started before the write would overwrite it. */
export async function replaceQueryData(queryClient, queryKey, updater) {
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, updater);
}
