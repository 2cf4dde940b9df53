import { hashKey, useMutation, useQuery } from '@tanstack/react-query';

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

const meta = {
  invalidates: [queryRoots.conversations, queryRoots.quoteRequests, queryRoots.quotes],
};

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

/**
 * After a timeout, the server may have stored a first attempt, which it then returns for the same
 * `clientId`. Changes that the customer made since are applied as an edit. If the request can
 * no longer be edited, the result has `hasUnappliedChanges`.
 */
async function postLatestContent({ clientId, serviceId, providerId, ...content }) {
  const stored = await createQuoteRequest({ clientId, serviceId, providerId, ...content });
  const isOutdated = Object.keys(content).some(
    (name) => hashKey([stored[name]]) !== hashKey([content[name]]),
  );
  if (isOutdated && stored.allowedActions.includes('edit')) {
    const quoteRequest = await updateQuoteRequest(stored.id, content);
    return { quoteRequest, hasUnappliedChanges: false };
  }
  return { quoteRequest: stored, hasUnappliedChanges: isOutdated };
}

export function useCreateQuoteRequest() {
  return useMutation({ mutationFn: postLatestContent, meta });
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
