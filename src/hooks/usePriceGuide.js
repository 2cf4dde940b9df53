import { useQuery } from '@tanstack/react-query';

import { fetchPriceGuide } from '../services/api/priceGuide';
import { queryRoots } from './queryRoots';

/** Reads the guide for `province` or, without one, for the province at `lat` and `lng`. */
export function usePriceGuide({ serviceId, province, lat, lng }) {
  const location = province ? { province } : { lat, lng };
  return useQuery({
    queryKey: [queryRoots.priceGuide, serviceId, location],
    queryFn: () => fetchPriceGuide(serviceId, location),
    enabled: Boolean(serviceId && (province || (lat && lng))),
  });
}
