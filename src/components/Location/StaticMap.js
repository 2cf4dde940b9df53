import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { getRegionAround } from '../../utils/mapRegion';

const DEFAULT_VIEW_RADIUS_KM = 2;
// Leaves a margin between a service area's circle and the edge of the map.
const CIRCLE_MARGIN_FACTOR = 1.15;

/** A decorative map that fills its parent, with a circle of `radiusKm` if that is given. */
export function StaticMap({ lat, lng, radiusKm, onFailure }) {
  const { MapView } = useAdapters();
  const viewRadiusKm = radiusKm ? radiusKm * CIRCLE_MARGIN_FACTOR : DEFAULT_VIEW_RADIUS_KM;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.map]}>
      <MapView
        key={`${lat},${lng},${radiusKm}`}
        style={StyleSheet.absoluteFill}
        initialRegion={getRegionAround({ lat, lng }, viewRadiusKm)}
        circle={radiusKm ? { lat, lng, radiusKm } : undefined}
        isInteractive={false}
        onFailure={onFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { pointerEvents: 'none' },
});
