import { memo } from 'react';
import { Circle } from 'react-native-maps';

import { mapColors } from '../theme/mapColors';
import { MapCenterDot } from './MapCenterDot';
import { MapMarker } from './MapMarker';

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
 * @param {{lat, lng, radiusKm}} [props.circle]
 * @param {{lat, lng}} [props.centerDot]
 * @param {{id, lat, lng, contentKey, accessibilityLabel, zIndex}[]} [props.markers] A marker is
 *   redrawn when its `contentKey` changes.
 * @param {(marker, {redraw}) => React.ReactNode} [props.renderMarker] Call `redraw` when content
 *   changes later, such as in an image's `onLoad`.
 * @param {(marker) => void} [props.onMarkerPress]
 */
export function MapOverlays({
  colorScheme,
  circle,
  centerDot,
  markers = [],
  renderMarker,
  onMarkerPress,
}) {
  const colors = mapColors[colorScheme];

  return (
    <>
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
    </>
  );
}
