import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import * as moderationApi from '../services/api/moderation';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

// Other users' private content is never written to the phone's storage, and other moderators
// change it at any time.
const QUERY_OPTIONS = { staleTime: 0, gcTime: 300_000, meta: { persist: false } };

const COUNT_POLL_INTERVAL_MS = 60_000;

const DECISION_META = {
  invalidates: [
    queryRoots.moderation,
    queryRoots.favorites,
    queryRoots.providers,
    queryRoots.reviews,
  ],
};

function buildQueryOptions(...keyParts) {
  return { ...QUERY_OPTIONS, queryKey: [queryRoots.moderation, ...keyParts] };
}

export function useOpenCases(targetType) {
  return usePagedQuery({
    ...buildQueryOptions('cases', targetType),
    fetchPage: (cursor) => moderationApi.fetchOpenCases({ targetType, cursor }),
  });
}

export function useCase(caseId) {
  return useQuery({
    ...buildQueryOptions('case', caseId),
    queryFn: () => moderationApi.fetchCase(caseId),
  });
}

export function usePendingCertifications() {
  return usePagedQuery({
    ...buildQueryOptions('certifications'),
    fetchPage: moderationApi.fetchPendingCertifications,
  });
}

export function useUserMatches(text) {
  return useQuery({
    ...buildQueryOptions('userMatches', text),
    queryFn: () => moderationApi.searchUsers(text),
    placeholderData: keepPreviousData,
  });
}

export function useModeratedUser(userId) {
  return useQuery({
    ...buildQueryOptions('user', userId),
    queryFn: () => moderationApi.fetchModeratedUser(userId),
  });
}

export function useUserContent(userId, targetType) {
  return usePagedQuery({
    ...buildQueryOptions('userContent', userId, targetType),
    fetchPage: (cursor) => moderationApi.fetchUserContent({ userId, targetType, cursor }),
  });
}

export function useDecisions(subjectId) {
  return usePagedQuery({
    ...buildQueryOptions('decisions', subjectId),
    fetchPage: (cursor) => moderationApi.fetchDecisions({ subjectId, cursor }),
  });
}

export function useDecideCase() {
  return useMutation({ mutationFn: moderationApi.decideCase, meta: DECISION_META });
}

export function useDecideCertification() {
  return useMutation({ mutationFn: moderationApi.decideCertification, meta: DECISION_META });
}

export function useHideContent() {
  return useMutation({ mutationFn: moderationApi.hideContent, meta: DECISION_META });
}

export function useSuspendUser() {
  return useMutation({ mutationFn: moderationApi.suspendUser, meta: DECISION_META });
}

export function useReverseDecision() {
  return useMutation({ mutationFn: moderationApi.reverseDecision, meta: DECISION_META });
}

/** Returns `{caseCount, certificationCount}`, each capped at 100. Both are 0 for other roles. */
export function useOpenCounts() {
  const { account } = useAuth();
  const { data = { caseCount: 0, certificationCount: 0 } } = useQuery({
    queryKey: [queryRoots.moderation, 'openCounts'],
    queryFn: moderationApi.fetchOpenCounts,
    enabled: account.roles.includes('moderator') && account.status === 'active',
    refetchInterval: COUNT_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
  return data;
}
