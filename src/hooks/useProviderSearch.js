import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchProviderPins, searchProviders } from '../services/api/search';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

const PIN_CACHE_TIME_MS = 5 * 60 * 1000;

function buildParams({ lat, lng }, { categoryId, serviceId, radiusKm, minRating, availableNow }) {
  return {
    lat,
    lng,
    radius: radiusKm,
    category: categoryId,
    service: serviceId,
    minRating,
    availableNow,
  };
}

export function useProviderSearch(center, filters) {
  const params = buildParams(center, filters);
  return usePagedQuery({
    queryKey: [queryRoots.providers, 'search', params],
    fetchPage: (cursor) => searchProviders({ ...params, cursor }),
  });
}

/** Pins are not persisted: a few sets of 200 would push everything else out of the offline cache. */
export function useProviderPins(center, filters) {
  const params = buildParams(center, filters);
  return useQuery({
    queryKey: [queryRoots.providers, 'pins', params],
    queryFn: () => fetchProviderPins(params),
    placeholderData: keepPreviousData,
    gcTime: PIN_CACHE_TIME_MS,
    meta: { persist: false },
  });
}
