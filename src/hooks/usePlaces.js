import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../context/AdaptersContext';
import { fetchNearbyPlaces, resolvePlaces } from '../services/api/geo';
import { queryRoots } from './queryRoots';

const lookupOptions = { staleTime: Infinity, meta: { persist: false } };

function buildNearbyPlacesQuery({ lat, lng }) {
  return {
    ...lookupOptions,
    queryKey: [queryRoots.places, 'nearby', lat, lng],
    queryFn: () => fetchNearbyPlaces({ lat, lng }),
  };
}

export function usePlaceSuggestions(query) {
  return useQuery({
    ...lookupOptions,
    queryKey: [queryRoots.places, 'suggestions', query],
    queryFn: () => resolvePlaces(query),
    placeholderData: keepPreviousData,
  });
}

export function useNearbyPlaces(position) {
  return useQuery(buildNearbyPlacesQuery(position));
}

/**
 * `locate(position)` calls `onLocate` with the position and its nearest district. Without an
 * argument it reads the device's position. `failure` is `{reason}`, where `reason` is a status of
 * the location adapter, 'outsideTurkey', or 'lookupFailed' with a `message`.
 */
export function useLocatePlace(onLocate) {
  const { location } = useAdapters();
  const queryClient = useQueryClient();

  async function findPlace(givenPosition) {
    const { status, position } = givenPosition
      ? { status: 'found', position: givenPosition }
      : await location.getCurrentPosition();
    if (status !== 'found') return { failure: { reason: status } };

    const [nearestPlace] = await queryClient.fetchQuery(buildNearbyPlacesQuery(position));
    return nearestPlace
      ? { place: { ...nearestPlace, lat: position.lat, lng: position.lng } }
      : { failure: { reason: 'outsideTurkey' } };
  }

  const { mutate, data, error, isPending, reset } = useMutation({ mutationFn: findPlace });

  return {
    // A callback passed to mutate() is dropped by cancel() and on unmount.
    locate: (position) => mutate(position, { onSuccess: ({ place }) => place && onLocate(place) }),
    cancel: reset,
    isLocating: isPending,
    failure: error ? { reason: 'lookupFailed', message: error.message } : data?.failure,
  };
}
