import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../context/SessionContext';
import { fetchAccount, updateAccount } from '../services/api/account';
import { queryRoots } from './queryRoots';

const accountKey = [queryRoots.me];

/** Keeps the signed-in account current, in memory and in the stored session. */
export function useSessionAccount() {
  const { session } = useSession();
  const { data: account = null } = useQuery({
    queryKey: accountKey,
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

export function useUpdateAccount() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: updateAccount,
    onSuccess: async (account) => {
      // A read that started before the update would overwrite it.
      await queryClient.cancelQueries({ queryKey: accountKey, exact: true });
      queryClient.setQueryData(accountKey, account);
    },
  });
}
