import { useQuery } from '@tanstack/react-query';

import { fetchOperator } from '../services/api/operator';
import { queryRoots } from './queryRoots';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Reads `{name, supportEmail, termsVersion}`. It needs no session. */
export function useOperator() {
  return useQuery({
    queryKey: [queryRoots.operator],
    queryFn: fetchOperator,
    staleTime: STALE_TIME_MS,
  });
}
