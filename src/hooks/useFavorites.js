import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addFavorite,
  fetchFavoriteIds,
  fetchFavorites,
  removeFavorite,
} from '../services/api/favorites';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

const FAVORITE_IDS_KEY = [queryRoots.favorites, 'ids'];
const MUTATION_KEY = [queryRoots.favorites];

export function useFavorites({ lat, lng }) {
  return usePagedQuery({
    queryKey: [queryRoots.favorites, 'list', lat, lng],
    fetchPage: (cursor) => fetchFavorites({ lat, lng, cursor }),
  });
}

export function useIsFavorite(providerId) {
  const { data: isFavorite = false } = useQuery({
    queryKey: FAVORITE_IDS_KEY,
    queryFn: fetchFavoriteIds,
    select: (providerIds) => providerIds.includes(providerId),
  });
  return isFavorite;
}

/** `mutate({providerId, isFavorite})` shows the change at once and reverts it on a failure. */
export function useSetFavorite({ onError }) {
  const queryClient = useQueryClient();

  function updateCachedIds(providerId, isFavorite) {
    queryClient.setQueryData(FAVORITE_IDS_KEY, (providerIds = []) => {
      const otherIds = providerIds.filter((id) => id !== providerId);
      return isFavorite ? [...otherIds, providerId] : otherIds;
    });
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: queryRoots.favorites },
    mutationFn: ({ providerId, isFavorite }) =>
      isFavorite ? addFavorite(providerId) : removeFavorite(providerId),
    onMutate: async ({ providerId, isFavorite }) => {
      await queryClient.cancelQueries({ queryKey: FAVORITE_IDS_KEY });
      updateCachedIds(providerId, isFavorite);
    },
    onError: (error, { providerId, isFavorite }) => {
      updateCachedIds(providerId, !isFavorite);
      onError(error);
    },
    onSettled: () => {
      // An earlier refetch would overwrite the changes that are still queued.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1) {
        queryClient.invalidateQueries({ queryKey: [queryRoots.favorites] });
      }
    },
  });
}
