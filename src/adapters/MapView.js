import { useImperativeHandle, useRef } from 'react';
import GoogleMapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../context/ThemeContext';
import { mapColors } from '../theme/mapColors';
import { MapOverlays } from './MapOverlays';
import { createMapStyle } from './mapStyle';
import { useMapLoading } from './useMapLoading';

const MOVE_DURATION_MS = 350;

function toNativeRegion({ lat, lng, latDelta, lngDelta }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

/**
 * @param {object} props Also accepts the props of `MapOverlays`.
 * @param {object} [props.ref] Receives `moveTo(region)`.
 * @param {import('../utils/mapRegion').MapRegion} props.initialRegion
 * @param {(region, {isGesture}) => void} [props.onRegionChange] Called when movement ends.
 * @param {({lat, lng}) => void} [props.onPress] Called for a press outside the markers.
 * @param {(reason: 'missingKey' | 'timeout') => void} props.onFailure
 */
export function MapView({
  ref,
  initialRegion,
  isInteractive = true,
  onRegionChange,
  onPress,
  onFailure,
  style,
  ...overlayProps
}) {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const mapRef = useRef(null);
  const { hasKey, markAsLoaded } = useMapLoading(onFailure);

  useImperativeHandle(ref, () => ({
    moveTo: (region) => mapRef.current?.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS),
  }));

  // Mounting the native map without a key crashes on Android.
  if (!hasKey) return null;

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <GoogleMapView
      ref={mapRef}
      testID="map"
      style={style}
      provider={PROVIDER_GOOGLE}
      initialRegion={toNativeRegion(initialRegion)}
      customMapStyle={createMapStyle(mapColors[colorScheme])}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={markAsLoaded}
      onPress={handlePress}
      onRegionChangeComplete={(region, { isGesture }) =>
        onRegionChange?.(fromNativeRegion(region), { isGesture: Boolean(isGesture) })
      }
    >
      <MapOverlays {...overlayProps} colorScheme={colorScheme} />
    </GoogleMapView>
  );
}
