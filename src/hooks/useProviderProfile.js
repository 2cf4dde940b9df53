import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import { useSearchCenter } from '../context/SearchCenterContext';
import {
  fetchOwnProviderProfile,
  fetchProvider,
  saveProviderProfile,
  updateProviderStatus,
} from '../services/api/providers';
import { replaceQueryData } from '../services/query/queryClient';
import { queryRoots } from './queryRoots';
import { ACCOUNT_KEY } from './useAccount';
import { useErrorSnackbar } from './useErrorSnackbar';

const OWN_PROFILE_KEY = [queryRoots.providerProfile];

/** A profile as customers see it, with its distance from the search center. Idle without an id. */
export function useProvider(providerId) {
  const { searchCenter } = useSearchCenter();
  // The provider's own search center says nothing about how customers see the profile.
  const isOwnProfile = useAuth().account.id === providerId;
  const { lat, lng } = searchCenter && !isOwnProfile ? searchCenter : {};
  return useQuery({
    queryKey: [queryRoots.providers, 'detail', providerId, { lat, lng }],
    queryFn: () => fetchProvider(providerId, { lat, lng }),
    enabled: Boolean(providerId),
    // The provider may have hidden their phone or changed their availability.
    staleTime: 0,
  });
}

export function useOwnProviderProfile() {
  return useQuery({ queryKey: OWN_PROFILE_KEY, queryFn: fetchOwnProviderProfile });
}

function useStoreOwnProfile() {
  const queryClient = useQueryClient();
  return async (profile) => {
    await replaceQueryData(queryClient, OWN_PROFILE_KEY, profile);
    await replaceQueryData(queryClient, ACCOUNT_KEY, (account) => ({
      ...account,
      hasProviderProfile: true,
    }));
  };
}

export function useSaveProviderProfile() {
  return useMutation({
    mutationFn: saveProviderProfile,
    onSuccess: useStoreOwnProfile(),
    meta: { invalidates: [queryRoots.providers, queryRoots.leads] },
  });
}

/**
 * Returns `[value, setValue]` for the switch `fieldName` of `profile`: 'availableNow' or 'isPaused'.
 * The new value shows at once, and reverts with a message if saving fails.
 */
export function useProviderSwitch(profile, fieldName) {
  const showError = useErrorSnackbar();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: updateProviderStatus,
    // One scope sends quick toggles in order.
    scope: { id: 'providerStatus' },
    onSuccess: useStoreOwnProfile(),
    onError: showError,
    meta: { invalidates: [queryRoots.providers] },
  });
  const value = (isPending ? variables : profile)[fieldName];
  return [value, (nextValue) => mutate({ [fieldName]: nextValue })];
}
