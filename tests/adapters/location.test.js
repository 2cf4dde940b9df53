import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location, POSITION_TIMEOUT_MS } from '../../src/adapters/location';

jest.mock('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.enableNetworkProviderAsync.mockResolvedValue();
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 41, longitude: 29 } });
});

afterEach(() => jest.useRealTimers());

test('a granted permission gives the position', async () => {
  expect(await location.getCurrentPosition()).toEqual({
    status: 'found',
    position: { lat: 41, lng: 29 },
  });
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refused permission with canAskAgain=%s gives %s', async (canAskAgain, status) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await location.getCurrentPosition()).toEqual({ status });
});

test('no position within 10 seconds gives a timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'timeout' });
});

test('time spent in the permission prompt does not count toward the timeout', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 2 * POSITION_TIMEOUT_MS, { granted: true })),
  );

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(2 * POSITION_TIMEOUT_MS);

  expect((await result).status).toBe('found');
});

test("time spent in Android's prompt to turn location on does not count either", async () => {
  const prompt = new Promise((resolve) => setTimeout(resolve, 2 * POSITION_TIMEOUT_MS));
  Location.enableNetworkProviderAsync.mockReturnValue(prompt);
  Location.getCurrentPositionAsync.mockReturnValue(prompt.then(() => ({ coords: {} })));

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(2 * POSITION_TIMEOUT_MS);

  expect((await result).status).toBe('found');
});

test("refusing Android's network location still gives a GPS position", async () => {
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied device settings'));

  expect((await location.getCurrentPosition()).status).toBe('found');
});

test('the requested accuracy is one that the platform reaches indoors', async () => {
  const { Balanced, High } = Location.Accuracy;

  await location.getCurrentPosition();

  const [{ accuracy }] = Location.getCurrentPositionAsync.mock.lastCall;
  expect(accuracy).toBe(Platform.select({ ios: Balanced, android: High }));
});

test('disabled location services give unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCurrentPosition()).toEqual({ status: 'unavailable' });
});
