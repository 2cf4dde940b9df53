import { useQuery } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import { fetchOpenCounts } from '../services/api/moderation';
import { queryRoots } from './queryRoots';

const REFETCH_INTERVAL_MS = 60_000;

/** Returns `{caseCount, certificationCount}`, each capped at 100. Both are 0 for other roles. */
export function useOpenCounts() {
  const { account } = useAuth();
  const { data = { caseCount: 0, certificationCount: 0 } } = useQuery({
    queryKey: [queryRoots.moderation, 'openCounts'],
    queryFn: fetchOpenCounts,
    enabled: account.roles.includes('moderator') && account.status === 'active',
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { persist: false },
  });
  return data;
}

/** Returns the number of cases and certifications that await a moderator, for a badge. */
export function useOpenReportCount() {
  const { caseCount, certificationCount } = useOpenCounts();
  return caseCount + certificationCount;
}
