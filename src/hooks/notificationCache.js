import { getTargetKind } from '../navigation/notificationTargets';
import { refetchQueries } from '../services/query/queryClient';
import { queryRoots } from './queryRoots';

const HIRING_ROOTS = [
  queryRoots.conversations,
  queryRoots.leads,
  queryRoots.quoteRequests,
  queryRoots.quotes,
];
const PROFILE_ROOTS = [queryRoots.providerProfile, queryRoots.providers];

const ROOTS_BY_TARGET_KIND = {
  request: HIRING_ROOTS,
  job: [...HIRING_ROOTS, ...PROFILE_ROOTS, queryRoots.jobs, queryRoots.reviews],
  certification: [...PROFILE_ROOTS, queryRoots.portfolio],
  report: [...PROFILE_ROOTS, queryRoots.reviews],
};

// The chat refetches its own queries on connect, and no event changes the catalog or the places.
const ROOTS_KEPT_ON_CONNECT = [queryRoots.conversations, queryRoots.catalog, queryRoots.places];

export function invalidateNotifiedQueries(queryClient, notification) {
  const targetRoots = ROOTS_BY_TARGET_KIND[getTargetKind(notification)] ?? [];
  for (const root of [queryRoots.notifications, ...targetRoots]) {
    refetchQueries(queryClient, [root]);
  }
}

/** The server does not replay the events that it sent while the socket was disconnected. */
export function invalidateQueriesOnConnect(queryClient) {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !ROOTS_KEPT_ON_CONNECT.includes(queryKey[0]),
  });
}
