import { useMutation, useQuery } from '@tanstack/react-query';

import {
  cancelQuoteRequest,
  confirmStillNeeded,
  createQuoteRequest,
  fetchQuoteRequest,
  fetchQuoteRequests,
  updateQuoteRequest,
} from '../services/api/quoteRequests';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

const meta = { invalidates: [queryRoots.quoteRequests, queryRoots.quotes] };

export function useQuoteRequests(states) {
  return usePagedQuery({
    queryKey: [queryRoots.quoteRequests, 'list', states],
    fetchPage: (cursor) => fetchQuoteRequests({ states, cursor }),
  });
}

export function useQuoteRequest(requestId) {
  return useQuery({
    queryKey: [queryRoots.quoteRequests, 'detail', requestId],
    queryFn: () => fetchQuoteRequest(requestId),
  });
}

export function useCreateQuoteRequest() {
  return useMutation({ mutationFn: createQuoteRequest, meta });
}

export function useUpdateQuoteRequest(requestId) {
  return useMutation({ mutationFn: (body) => updateQuoteRequest(requestId, body), meta });
}

export function useCancelQuoteRequest() {
  return useMutation({ mutationFn: cancelQuoteRequest, meta });
}

export function useConfirmStillNeeded() {
  return useMutation({ mutationFn: confirmStillNeeded, meta });
}
