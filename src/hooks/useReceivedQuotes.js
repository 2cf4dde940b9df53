import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { acceptQuote, declineQuote, fetchQuotes, markQuotesViewed } from '../services/api/quotes';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

export function useReceivedQuotes(requestId, sort) {
  return usePagedQuery({
    queryKey: [queryRoots.quotes, 'received', requestId, sort],
    fetchPage: (cursor) => fetchQuotes(requestId, { sort, cursor }),
    placeholderData: keepPreviousData,
  });
}

/** Sends the displayed `version`, so that the server refuses terms that the customer has not seen. */
export function useAcceptQuote() {
  return useMutation({
    mutationFn: ({ id, version }) => acceptQuote(id, { version }),
    meta: {
      invalidates: [
        queryRoots.conversations,
        queryRoots.jobs,
        queryRoots.quoteRequests,
        queryRoots.quotes,
      ],
    },
  });
}

export function useDeclineQuote() {
  return useMutation({
    mutationFn: ({ id }) => declineQuote(id),
    meta: { invalidates: [queryRoots.quotes, queryRoots.quoteRequests] },
  });
}

/** Reports `displayedQuotes` as viewed, which their providers can see. */
export function useViewedQuotesReport(requestId, displayedQuotes) {
  const { mutate } = useMutation({
    mutationFn: (quoteIds) => markQuotesViewed(requestId, quoteIds),
    meta: { invalidates: [queryRoots.quotes, queryRoots.quoteRequests] },
  });
  // A string, so that the effect runs only when the set of ids changes.
  const unviewedIds = displayedQuotes
    .filter((quote) => quote.state === 'sent' && !quote.viewedAt)
    .map((quote) => quote.id)
    .join();

  useEffect(() => {
    if (unviewedIds) mutate(unviewedIds.split(','));
  }, [mutate, unviewedIds]);
}
