import * as Location from 'expo-location';

export const POSITION_TIMEOUT_MS = 10_000;

async function readPosition() {
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

/**
 * Requests the permission and one position. The timeout starts after the permission prompt.
 * `blocked` means that only the system settings can grant the permission.
 * @returns {Promise<{status: 'found' | 'denied' | 'blocked' | 'timeout' | 'unavailable',
 *   position?: {lat: number, lng: number}}>}
 */
async function getCurrentPosition() {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };

  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);
  });
  const result = await Promise.race([readPosition(), timeout]);
  clearTimeout(timer);
  return result;
}

export const location = { getCurrentPosition };
