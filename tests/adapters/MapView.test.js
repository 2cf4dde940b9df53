import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from 'react-native';

import { MARKER_DRAW_DURATION_MS } from '../../src/adapters/MapMarker';
import { MapView } from '../../src/adapters/MapView';
import { MAP_LOAD_TIMEOUT_MS } from '../../src/adapters/useMapLoading';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
// react-native-maps ships no mock.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMapView',
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const REGION = { lat: 41, lng: 29, latDelta: 0.1, lngDelta: 0.2 };
const MARKER = { id: 'a', lat: 41, lng: 29, contentKey: 'idle', accessibilityLabel: 'Pin' };
const onFailure = jest.fn();

function TestMap(props) {
  const renderMarker = (marker, { redraw }) => <Text onPress={redraw}>{marker.contentKey}</Text>;
  return (
    <MapView initialRegion={REGION} onFailure={onFailure} renderMarker={renderMarker} {...props} />
  );
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function isMarkerTracked() {
  return screen.getByLabelText('Pin').props.tracksViewChanges;
}

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  useIsFocused.mockReturnValue(true);
  Constants.expoConfig.extra.hasGoogleMapsKey = { ios: true, android: true };
});

afterEach(() => jest.useRealTimers());

test('a missing key is reported without mounting the native map', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = { ios: false, android: false };

  render(<TestMap />);

  expect(onFailure.mock.calls).toEqual([['missingKey']]);
  expect(screen.queryByTestId('map')).toBeNull();
});

test('a map that does not load in time is reported', () => {
  render(<TestMap />);

  advanceTime(MAP_LOAD_TIMEOUT_MS);

  expect(onFailure.mock.calls).toEqual([['timeout']]);
});

test('a map that loads in time reports no failure', () => {
  render(<TestMap />);

  fireEvent(screen.getByTestId('map'), 'mapLoaded');
  advanceTime(MAP_LOAD_TIMEOUT_MS);

  expect(onFailure).not.toHaveBeenCalled();
});

test('time in the background does not count toward the timeout', () => {
  render(<TestMap />);

  act(() => focusManager.setFocused(false));
  advanceTime(MAP_LOAD_TIMEOUT_MS);

  expect(onFailure).not.toHaveBeenCalled();
});

test('time below another screen does not count toward the timeout', () => {
  useIsFocused.mockReturnValue(false);
  render(<TestMap />);

  advanceTime(MAP_LOAD_TIMEOUT_MS);

  expect(onFailure).not.toHaveBeenCalled();
});

test('the end of a pan reports the region', () => {
  const onRegionChange = jest.fn();
  render(<TestMap onRegionChange={onRegionChange} />);

  const nativeRegion = { latitude: 41, longitude: 29, latitudeDelta: 0.1, longitudeDelta: 0.2 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', nativeRegion, { isGesture: true });

  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: true });
});

test.each([
  ['press', [[{ lat: 41, lng: 29 }]]],
  ['marker-press', []],
])('only a press outside the markers calls onPress (action=%s)', (action, expectedCalls) => {
  const onPress = jest.fn();
  render(<TestMap onPress={onPress} />);

  const coordinate = { latitude: 41, longitude: 29 };
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action, coordinate } });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['idle', false],
  ['selected', true],
])('a drawn marker is tracked only if its contentKey changes (%s)', (contentKey, expected) => {
  render(<TestMap markers={[MARKER]} />);
  advanceTime(MARKER_DRAW_DURATION_MS);

  screen.rerender(<TestMap markers={[{ ...MARKER, contentKey }]} />);

  expect(isMarkerTracked()).toBe(expected);
});

test('a drawn marker is tracked again when its content calls redraw', () => {
  render(<TestMap markers={[MARKER]} />);
  advanceTime(MARKER_DRAW_DURATION_MS);

  fireEvent.press(screen.getByText('idle'));

  expect(isMarkerTracked()).toBe(true);
});
