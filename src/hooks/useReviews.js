import { useMutation } from '@tanstack/react-query';

import { createReview, fetchProviderReviews, replyToReview } from '../services/api/reviews';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

export function useProviderReviews(providerId) {
  return usePagedQuery({
    queryKey: [queryRoots.reviews, providerId],
    fetchPage: (cursor) => fetchProviderReviews(providerId, cursor),
    // Refetches together with the profile, whose histogram is shown above the list.
    staleTime: 0,
  });
}

export function useCreateReview() {
  const { reviews, jobs, providers, favorites } = queryRoots;
  return useMutation({
    mutationFn: createReview,
    meta: { invalidates: [reviews, jobs, providers, favorites] },
  });
}

export function useReplyToReview(reviewId) {
  return useMutation({
    mutationFn: (body) => replyToReview(reviewId, body),
    meta: { invalidates: [queryRoots.reviews, queryRoots.jobs] },
  });
}
