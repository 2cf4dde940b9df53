import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cancelJob,
  completeJob,
  decidePriceChange,
  fetchDirectHireStatus,
  fetchJob,
  fetchJobs,
  hireProvider,
  requestPriceChange,
  setAppointment,
  setPaidPrice,
} from '../services/api/jobs';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

// Closing a job also changes its request, its provider's figures and the price guide.
const CLOSING_ROOTS = [
  queryRoots.conversations,
  queryRoots.leads,
  queryRoots.priceGuide,
  queryRoots.providerProfile,
  queryRoots.providers,
  queryRoots.quoteRequests,
];

const getJobKey = (jobId) => [queryRoots.jobs, 'detail', jobId];

export function useJobs(role, { state } = {}) {
  return usePagedQuery({
    queryKey: [queryRoots.jobs, 'list', role, state ?? null],
    fetchPage: (cursor) => fetchJobs({ role, state, cursor }),
  });
}

export function useJob(jobId) {
  // The other party can change a job at any time.
  return useQuery({ queryKey: getJobKey(jobId), queryFn: () => fetchJob(jobId), staleTime: 0 });
}

export function useDirectHireStatus(providerId) {
  return useQuery({
    // A message from the provider changes the status.
    queryKey: [queryRoots.conversations, 'directHire', providerId],
    queryFn: () => fetchDirectHireStatus(providerId),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** `mutationFn` resolves to the changed job, which its screens show at once. */
function useJobMutation(mutationFn, otherRoots = []) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (job) => queryClient.setQueryData(getJobKey(job.id), job),
    meta: { invalidates: [queryRoots.jobs, ...otherRoots] },
  });
}

export function useHireProvider() {
  return useJobMutation(hireProvider, [queryRoots.conversations]);
}

export function useSetAppointment(jobId) {
  return useJobMutation((body) => setAppointment(jobId, body));
}

export function useCompleteJob(jobId) {
  return useJobMutation((body) => completeJob(jobId, body), CLOSING_ROOTS);
}

export function useSetPaidPrice(jobId) {
  return useJobMutation((body) => setPaidPrice(jobId, body), CLOSING_ROOTS);
}

export function useCancelJob(jobId) {
  return useJobMutation((body) => cancelJob(jobId, body), CLOSING_ROOTS);
}

export function useRequestPriceChange(jobId) {
  return useJobMutation((body) => requestPriceChange(jobId, body));
}

/** The id is a variable, so that a decision goes to the change that the user saw when they tapped. */
export function useDecidePriceChange() {
  return useJobMutation(({ priceChangeId, decision }) =>
    decidePriceChange(priceChangeId, decision),
  );
}
