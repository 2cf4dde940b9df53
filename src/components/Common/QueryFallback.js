import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

const ACCESS_LOST_STATUSES = [403, 404];

/** False without data, and when a refetch shows that the user may no longer see the cached data. */
export function hasDisplayableData(query) {
  return query.data !== undefined && !ACCESS_LOST_STATUSES.includes(query.error?.status);
}

/** The state of a query without displayable data: failed or loading. */
export function QueryFallback({ query, skeleton, isCompact }) {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  if (typeof skeleton !== 'string') return skeleton;
  return <Skeleton shape={skeleton} count={isCompact ? 2 : undefined} />;
}
