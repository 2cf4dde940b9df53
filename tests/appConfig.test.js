import { execSync } from 'node:child_process';

import en from '../src/i18n/permissions/en.json';
import tr from '../src/i18n/permissions/tr.json';

const MAPS_KEYS = { GOOGLE_MAPS_ANDROID_API_KEY: 'android-key', GOOGLE_MAPS_IOS_API_KEY: '' };

let config;
let manifest;

beforeAll(() => {
  // Introspection applies the config plugins and returns the manifest and Info.plist they produce.
  config = JSON.parse(
    execSync('npx expo config --type introspect --json', { env: { ...process.env, ...MAPS_KEYS } }),
  );
  ({ manifest } = config._internal.modResults.android.manifest);
});

function listAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test("Info.plist has exactly the app's own permission texts", () => {
  // The development client adds the local network text and strips it from release builds.
  const { NSLocalNetworkUsageDescription, ...infoPlist } = config.ios.infoPlist;
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(texts)).toEqual(en);
});

test('Info.plist has the motion text that App Store Connect requires', () => {
  expect(config.ios.infoPlist.NSMotionUsageDescription).toContain('does not read');
});

test('every permission text exists in Turkish', () => {
  expect(Object.keys(tr)).toEqual(Object.keys(en));
  expect(config.locales.tr.ios).toEqual(tr);
});

// The build adds CAMERA and ACCESS_NETWORK_STATE from the libraries' own manifests.
test("Android's manifest requests only the permissions that the app uses", () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('no library can add a media, microphone or overlay permission on Android', () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test("a Google Maps key reaches Android's manifest", () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test('the app is told which platform has a Google Maps key', () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
});
