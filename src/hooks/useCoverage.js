import { useQuery } from '@tanstack/react-query';

import { fetchCoverage } from '../services/api/search';
import { queryRoots } from './queryRoots';

/**
 * The providers who would get a quote request: `{count, hasMore, providers}`. Counting stops at 50,
 * and `providers` holds the nearest five. Idle until the service and the position are known.
 */
export function useCoverage({ serviceId, lat, lng }) {
  return useQuery({
    queryKey: [queryRoots.providers, 'coverage', serviceId, lat, lng],
    queryFn: () => fetchCoverage({ serviceId, lat, lng }),
    enabled: Boolean(serviceId) && Number.isFinite(lat) && Number.isFinite(lng),
  });
}
