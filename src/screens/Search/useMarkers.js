import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { createClusterIndex, listClusters } from './clustering';

/** Returns the map's markers. A change of `selectedId` keeps every other marker's identity. */
export function useMarkers({ providers, zoom, selectedId }) {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormat();
  const index = useMemo(() => createClusterIndex(providers), [providers]);

  const markers = useMemo(
    () =>
      listClusters(index, zoom).map((cluster) => {
        const count = cluster.providers.length;
        const { displayName, distanceKm, ratingAvg, availableNow } = cluster.providers[0];
        return {
          ...cluster,
          zIndex: 1,
          contentKey: `${count}:${ratingAvg}:${availableNow}`,
          accessibilityLabel:
            count > 1
              ? t('map.cluster', { count })
              : `${displayName}, ${formatDistance(distanceKm)}`,
        };
      }),
    [index, zoom, t, formatDistance],
  );

  return useMemo(
    () =>
      markers.map((marker) =>
        marker.id === selectedId
          ? { ...marker, isSelected: true, zIndex: 2, contentKey: `${marker.contentKey}:selected` }
          : marker,
      ),
    [markers, selectedId],
  );
}
