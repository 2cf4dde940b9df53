const permissionTexts = {
  tr: require('./src/i18n/permissions/tr.json'),
  en: require('./src/i18n/permissions/en.json'),
};

const { API_URL, GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY } = process.env;
const APPLICATION_ID = 'app.civar';
const BRAND_COLOR = '#0F766E';

module.exports = {
  name: 'Civar',
  slug: 'civar',
  scheme: 'civar',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: {
    tr: { ios: permissionTexts.tr },
    en: { ios: permissionTexts.en },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy cached chats and addresses off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The app needs none of these, and Google Play rejects apps that request the media ones.
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
  extra: {
    apiUrl: API_URL,
    hasGoogleMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
    },
  },
};
