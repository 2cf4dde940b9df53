import * as Location from 'expo-location';
import { Platform } from 'react-native';

export const POSITION_TIMEOUT_MS = 10_000;

// iOS withholds a fix until it has the requested accuracy, which indoors can outlast the timeout.
// Android returns its first fix, and uses GPS only for High.
const ACCURACY = Platform.OS === 'ios' ? Location.Accuracy.Balanced : Location.Accuracy.High;

async function readPosition() {
  try {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: ACCURACY,
      mayShowUserSettingsDialog: false,
    });
    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

/**
 * Requests the permission and one position. The timeout starts after the system's prompts.
 * `blocked` means that only the system settings can grant the permission.
 * @returns {Promise<{status: 'found' | 'denied' | 'blocked' | 'timeout' | 'unavailable',
 *   position?: {lat: number, lng: number}}>}
 */
async function getCurrentPosition() {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };

  // Android offers to turn location on. After a refusal, GPS alone may still give a fix.
  await Location.enableNetworkProviderAsync().catch(() => {});

  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);
  });
  const result = await Promise.race([readPosition(), timeout]);
  clearTimeout(timer);
  return result;
}

export const location = { getCurrentPosition };
