import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  dismissLead,
  fetchLead,
  fetchLeadCounts,
  fetchLeads,
  fetchQuoteStatistics,
  restoreLead,
} from '../services/api/leads';
import { editQuote, sendQuote, withdrawQuote } from '../services/api/quotes';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

const meta = { invalidates: [queryRoots.leads] };

/** @param {'new' | 'quoted' | 'dismissed'} status */
export function useLeads(status) {
  return usePagedQuery({
    queryKey: [queryRoots.leads, 'list', status],
    fetchPage: (cursor) => fetchLeads({ status, cursor }),
  });
}

/** For a tab, which stays mounted. Only the nearest providers are notified of a new lead. */
export function useRefetchLeadsOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: [queryRoots.leads], type: 'active', stale: true };
      queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );
}

export function useLeadCounts() {
  return useQuery({ queryKey: [queryRoots.leads, 'counts'], queryFn: fetchLeadCounts });
}

export function useLead(requestId) {
  return useQuery({
    queryKey: [queryRoots.leads, 'detail', requestId],
    queryFn: () => fetchLead(requestId),
    // No notification tells that the customer viewed the quote or edited the request.
    staleTime: 0,
  });
}

export function useQuoteStatistics() {
  return useQuery({ queryKey: [queryRoots.leads, 'statistics'], queryFn: fetchQuoteStatistics });
}

export function useDismissLead() {
  return useMutation({ mutationFn: dismissLead, meta });
}

export function useRestoreLead() {
  return useMutation({ mutationFn: restoreLead, meta });
}

/** Sends the provider's quote on `lead`, or edits it if there is one. */
export function useSaveQuote(lead) {
  return useMutation({
    mutationFn: (terms) =>
      lead.quote ? editQuote(lead.quote.id, terms) : sendQuote(lead.id, terms),
    meta,
  });
}

export function useWithdrawQuote() {
  return useMutation({ mutationFn: withdrawQuote, meta });
}
