import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../context/SessionContext';
import {
  cancelDeletion,
  fetchAccount,
  requestDeletion,
  updateAccount,
} from '../services/api/account';
import { replaceQueryData } from '../services/query/queryClient';
import { queryRoots } from './queryRoots';

export const ACCOUNT_KEY = [queryRoots.me];

/** Keeps the signed-in account current, in memory and in the stored session. */
export function useSessionAccount() {
  const { session } = useSession();
  const { data: account = null } = useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: fetchAccount,
    enabled: session !== null,
    initialData: session?.account,
    initialDataUpdatedAt: 0,
    meta: { persist: false },
  });

  useEffect(() => {
    session?.storage.setItem('account', account);
  }, [account, session]);

  return account;
}

/** `mutationFn` resolves to the account. */
function useAccountMutation(mutationFn, invalidates) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    meta: { invalidates },
    // Each response is the whole account, so the requests run one at a time.
    scope: { id: queryRoots.me },
    onSuccess: (account) => replaceQueryData(queryClient, ACCOUNT_KEY, account),
  });
}

export function useUpdateAccount() {
  return useAccountMutation(updateAccount);
}

/** Updates `displayName` and `avatarUrl`, which other responses embed. */
export function useUpdateIdentity() {
  return useAccountMutation(updateAccount, [
    queryRoots.providerProfile,
    queryRoots.providers,
    queryRoots.reviews,
  ]);
}

export function useRequestDeletion() {
  return useAccountMutation(requestDeletion);
}

/** The deletion request cancelled requests, quotes and jobs, so the whole cache is out of date. */
export function useCancelDeletion() {
  return useAccountMutation(cancelDeletion, Object.values(queryRoots));
}
