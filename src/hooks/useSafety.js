import { useMutation } from '@tanstack/react-query';

import { blockUser, createReport, fetchBlockedUsers, unblockUser } from '../services/api/safety';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

const BLOCK_META = {
  invalidates: [
    queryRoots.blocks,
    queryRoots.conversations,
    queryRoots.favorites,
    queryRoots.jobs,
    queryRoots.leads,
    queryRoots.providers,
    queryRoots.quoteRequests,
    queryRoots.quotes,
  ],
};

export function useCreateReport() {
  return useMutation({ mutationFn: createReport });
}

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: [queryRoots.blocks], fetchPage: fetchBlockedUsers });
}

export function useBlockUser() {
  return useMutation({ mutationFn: blockUser, meta: BLOCK_META });
}

export function useUnblockUser() {
  return useMutation({ mutationFn: unblockUser, meta: BLOCK_META });
}
