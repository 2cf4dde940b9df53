import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';

import { MARKER_DRAW_DURATION_MS } from '../../../src/adapters/MapMarker';
import { MapView } from '../../../src/adapters/MapView';
import { SearchScreen } from '../../../src/screens/Search/SearchScreen';
import { KADIKOY } from '../../support/fakeAdapters';
import { renderScreen } from '../../support/renderWithApp';
import { buildListing, mockSearch } from '../../support/search';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { ios: true, android: true } } },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMapView',
  Circle: 'Circle',
  Marker: jest.fn((props) => require('react').createElement('Marker', props)),
}));

function listRenderedMarkers() {
  return [...new Set(Marker.mock.calls.map(([props]) => props.accessibilityLabel))];
}

beforeEach(async () => {
  // A marker renders once more when its drawing timer ends, which must not count here.
  jest.useFakeTimers();
  mockSearch(
    ['Ali', 'Banu', 'Can', 'Derya'].map((displayName, index) =>
      buildListing({ id: displayName, displayName, lat: KADIKOY.lat + index * 0.05 }),
    ),
  );
  await renderScreen(SearchScreen, { adapters: { MapView } });
  await screen.findByLabelText('Ali, 1.2 km');
  await act(() => jest.advanceTimersByTimeAsync(MARKER_DRAW_DURATION_MS));
});

afterEach(() => jest.useRealTimers());

function pressPin(displayName) {
  return fireEventAsync.press(screen.getByLabelText(`${displayName}, 1.2 km`));
}

test('selecting a pin re-renders that marker alone', async () => {
  Marker.mockClear();

  await pressPin('Banu');

  expect(listRenderedMarkers()).toEqual(['Banu, 1.2 km']);
});

test('moving the selection re-renders only the old and the new marker', async () => {
  await pressPin('Banu');
  Marker.mockClear();

  await pressPin('Can');

  expect(listRenderedMarkers().sort()).toEqual(['Banu, 1.2 km', 'Can, 1.2 km']);
});
