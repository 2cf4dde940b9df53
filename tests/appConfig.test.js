import { execSync } from 'node:child_process';

import en from '../src/i18n/permissions/en.json';
import tr from '../src/i18n/permissions/tr.json';

let config;

beforeAll(() => {
  // Introspection applies the config plugins and returns the manifest and Info.plist they produce.
  config = JSON.parse(execSync('npx expo config --type introspect --json'));
});

test('Info.plist explains exactly the camera, location and photo permissions', () => {
  // The development client adds the local network text and strips it from release builds.
  const { NSLocalNetworkUsageDescription, ...infoPlist } = config.ios.infoPlist;
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(texts)).toEqual(en);
});

test('every permission text exists in Turkish', () => {
  expect(Object.keys(tr)).toEqual(Object.keys(en));
  expect(config.locales.tr.ios).toEqual(tr);
});

test('Android requests no media, storage or microphone permission', () => {
  const restrictedPermissions = config.android.permissions.filter((name) =>
    /MEDIA|STORAGE|AUDIO/.test(name),
  );

  expect(restrictedPermissions).toEqual([]);
});
