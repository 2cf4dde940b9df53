import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { MapCenterDot } from '../../src/adapters/MapCenterDot';
import { useTheme } from '../../src/context/ThemeContext';
import { mapColors } from '../../src/theme/mapColors';
import { drawMap } from './map/drawMap';
import { fitCamera, getVisibleRegion, project, unproject } from './map/projection';
import { useMapGestures } from './map/useMapGestures';

const MOVEMENT_END_DELAY_MS = 150;
const MARKER_OPTIONS = { redraw() {} };

/**
 * The browser's implementation of `MapView`. It reports a load failure when
 * `window.isMapFailureSimulated` is true.
 */
export function FakeMapView({ onFailure, style, ...props }) {
  const colors = mapColors[useTheme().isDark ? 'dark' : 'light'];
  const [size, setSize] = useState(null);
  const reportFailure = useEffectEvent(() => onFailure('timeout'));

  useEffect(() => {
    if (window.isMapFailureSimulated) reportFailure();
  }, []);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen below the top of the navigation stack has no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="map"
      style={[styles.map, { backgroundColor: colors.water }, style]}
      onLayout={handleLayout}
    >
      {size && <MapSurface {...props} size={size} colors={colors} />}
      <Text style={[styles.credit, { color: colors.label }]}>© OpenStreetMap</Text>
    </View>
  );
}

function MapSurface({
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
  size,
  colors,
}) {
  const canvasRef = useRef(null);
  const [{ region, isGesture }, setMovement] = useState({
    region: initialRegion,
    isGesture: false,
  });
  const camera = useMemo(() => fitCamera(region, size), [region, size]);
  const gestureHandlers = useMapGestures({
    camera,
    onMove: (movedCamera) =>
      setMovement({ region: getVisibleRegion(movedCamera, size), isGesture: true }),
    onPress: (point) => onPress?.(unproject(camera, size, point)),
  });
  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getVisibleRegion(camera, size), { isGesture }),
  );

  useImperativeHandle(ref, () => ({
    moveTo: (nextRegion) => setMovement({ region: nextRegion, isGesture: false }),
  }));

  useEffect(() => {
    drawMap(canvasRef.current, { camera, size, circle, colors });
  }, [camera, size, circle, colors]);

  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), MOVEMENT_END_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function getPositionStyle(position) {
    const { x, y } = project(camera, size, position);
    return [styles.marker, { left: x, top: y }];
  }

  return (
    <>
      <canvas ref={canvasRef} style={canvasStyle} {...(isInteractive && gestureHandlers)} />
      {centerDot && (
        <View style={[getPositionStyle(centerDot), styles.centerDot]}>
          <MapCenterDot colors={colors} />
        </View>
      )}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          style={[getPositionStyle(marker), { zIndex: marker.zIndex }]}
          onPress={() => onMarkerPress?.(marker)}
        >
          {renderMarker(marker, MARKER_OPTIONS)}
        </Pressable>
      ))}
    </>
  );
}

const canvasStyle = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

const styles = StyleSheet.create({
  // Unlike `hidden`, `clip` stops the browser from scrolling the map to a focused marker.
  map: { overflow: 'clip' },
  marker: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
  centerDot: { pointerEvents: 'none' },
  credit: { position: 'absolute', right: 8, bottom: 4, fontSize: 9, pointerEvents: 'none' },
});
