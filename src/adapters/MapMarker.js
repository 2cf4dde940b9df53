import { memo, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

export const MARKER_DRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CONTENT_STYLE = { alignSelf: 'flex-start' };

/**
 * Google Maps draws a marker's content as a bitmap. Tracking view changes redraws it on every
 * frame, so tracking is on only briefly: after `contentKey` changes or `redraw` is called.
 */
export const MapMarker = memo(function MapMarker({ marker, renderContent, onPress }) {
  const [redrawCount, setRedrawCount] = useState(0);
  const [drawnVersion, setDrawnVersion] = useState(null);
  const redraw = useCallback(() => setRedrawCount((count) => count + 1), []);
  const version = `${marker.contentKey}:${redrawCount}`;

  useEffect(() => {
    const timer = setTimeout(() => setDrawnVersion(version), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [version]);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={drawnVersion !== version}
      onPress={() => onPress?.(marker)}
    >
      {/* Android sizes the bitmap from the first native child, so that must not be flattened. */}
      <View collapsable={false} style={CONTENT_STYLE}>
        {renderContent(marker, { redraw })}
      </View>
    </Marker>
  );
});
