import Constants from 'expo-constants';
import { memo, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import GoogleMapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../context/ThemeContext';
import { useIsAppFocused } from '../hooks/useIsAppFocused';
import { mapColors } from '../theme/mapColors';
import { MapCenterDot } from './MapCenterDot';
import { MapMarker } from './MapMarker';
import { createMapStyle } from './mapStyle';

export const MAP_LOAD_TIMEOUT_MS = 15_000;
const MOVE_DURATION_MS = 350;

function toNativeRegion({ lat, lng, latDelta, lngDelta }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

const CenterDotMarker = memo(function CenterDotMarker({ lat, lng, colorScheme }) {
  return (
    <MapMarker
      marker={{ lat, lng, contentKey: colorScheme }}
      renderContent={() => <MapCenterDot colors={mapColors[colorScheme]} />}
    />
  );
});

/**
 * @param {object} props
 * @param {object} [props.ref] Receives `moveTo(region)`.
 * @param {import('../utils/mapRegion').MapRegion} props.initialRegion
 * @param {{lat, lng, radiusKm}} [props.circle]
 * @param {{lat, lng}} [props.centerDot]
 * @param {{id, lat, lng, contentKey, accessibilityLabel, zIndex}[]} [props.markers] A marker is
 *   redrawn when its `contentKey` changes.
 * @param {(marker, {redraw}) => React.ReactNode} [props.renderMarker] Call `redraw` when content
 *   changes later, such as in an image's `onLoad`.
 * @param {(region, {isGesture}) => void} [props.onRegionChange] Called when movement ends.
 * @param {({lat, lng}) => void} [props.onPress] Called for a press outside the markers.
 * @param {(reason: 'missingKey' | 'timeout') => void} props.onFailure
 */
export function MapView({
  ref,
  initialRegion,
  circle,
  centerDot,
  markers = [],
  renderMarker,
  isInteractive = true,
  onRegionChange,
  onMarkerPress,
  onPress,
  onFailure,
  style,
}) {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const colors = mapColors[colorScheme];
  const mapRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isAppFocused = useIsAppFocused();
  const hasKey = Boolean(Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS]);
  const reportFailure = useEffectEvent((reason) => onFailure(reason));

  useImperativeHandle(ref, () => ({
    moveTo: (region) => mapRef.current?.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS),
  }));

  useEffect(() => {
    if (!hasKey) reportFailure('missingKey');
  }, [hasKey]);

  // react-native-maps has no error event. A map does not load while the app is in the background.
  useEffect(() => {
    if (!hasKey || isLoaded || !isAppFocused) return undefined;
    const timer = setTimeout(() => reportFailure('timeout'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasKey, isAppFocused, isLoaded]);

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
      customMapStyle={createMapStyle(colors)}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setIsLoaded(true)}
      onPress={handlePress}
      onRegionChangeComplete={(region, { isGesture }) =>
        onRegionChange?.(fromNativeRegion(region), { isGesture: Boolean(isGesture) })
      }
    >
      {circle && (
        <Circle
          center={{ latitude: circle.lat, longitude: circle.lng }}
          radius={circle.radiusKm * 1000}
          fillColor={colors.circleFill}
          strokeColor={colors.circleStroke}
        />
      )}
      {centerDot && (
        <CenterDotMarker lat={centerDot.lat} lng={centerDot.lng} colorScheme={colorScheme} />
      )}
      {markers.map((marker) => (
        <MapMarker
          key={`${marker.id}:${colorScheme}`}
          marker={marker}
          renderContent={renderMarker}
          onPress={onMarkerPress}
        />
      ))}
    </GoogleMapView>
  );
}
