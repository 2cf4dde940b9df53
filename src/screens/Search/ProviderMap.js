import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { getZoomLevel, isAtOnePosition } from './clustering';
import { getRegionContaining, getResultsRegion } from './framing';
import { renderMapPin } from './MapPins';
import { useMarkers } from './useMarkers';

/**
 * @param {object} props
 * @param {boolean} props.keepsCamera Stops the camera from following the results.
 * @param {(providerIds: string[]) => void} props.onSelect Gets one id for a pin, several for a
 *   cluster at one position, and none for a press on the map. Must be stable.
 * @param {(region: ?object) => void} props.onPan Gets null when the camera returns to the results.
 */
export function ProviderMap({
  providers,
  center,
  radiusKm,
  keepsCamera,
  selectedId,
  onSelect,
  onPan,
  onFailure,
}) {
  const { MapView } = useAdapters();
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const framedRegion = getResultsRegion({ center, radiusKm, providers });
  const [zoom, setZoom] = useState(() => getZoomLevel(framedRegion, width));
  const markers = useMarkers({ providers, zoom, selectedId });
  const circle = useMemo(() => ({ ...center, radiusKm }), [center, radiusKm]);

  const frameResults = useEffectEvent(() => {
    mapRef.current?.moveTo(framedRegion);
    onPan(null);
  });
  useEffect(() => {
    if (!keepsCamera) frameResults();
  }, [center, framedRegion.lat, framedRegion.lng, framedRegion.latDelta, keepsCamera]);

  const handleMarkerPress = useCallback(
    (marker) => {
      if (isAtOnePosition(marker.providers)) onSelect(marker.providers.map(({ id }) => id));
      else mapRef.current?.moveTo(getRegionContaining(marker.providers));
    },
    [onSelect],
  );

  function handleRegionChange(region, { isGesture }) {
    setZoom(getZoomLevel(region, width));
    if (isGesture) onPan(region);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={framedRegion}
      circle={circle}
      centerDot={center}
      markers={markers}
      renderMarker={renderMapPin}
      onMarkerPress={handleMarkerPress}
      onPress={() => onSelect([])}
      onRegionChange={handleRegionChange}
      onFailure={onFailure}
    />
  );
}
