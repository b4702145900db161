const { version } = require('./package.json');

const APP_ID = 'org.okapidiary.app';
const BRAND_COLOR = '#A72626';
const englishTexts = require('./assets/permissions/en.json').ios;

// Libraries and the native template declare these, and Okapi uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

function assertReleaseApiUrl({ NODE_ENV, EXPO_PUBLIC_API_URL }) {
  if (NODE_ENV === 'production' && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release, received ${EXPO_PUBLIC_API_URL}`,
    );
  }
}

module.exports = function getAppConfig() {
  assertReleaseApiUrl(process.env);
  return {
    name: 'Okapi',
    slug: 'okapi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    locales: { en: './assets/permissions/en.json', de: './assets/permissions/de.json' },
    ios: {
      bundleIdentifier: APP_ID,
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-icon.png',
        monochromeImage: './assets/icons/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Without it, Android 12 and later may deliver a reminder an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-image-picker',
        {
          cameraPermission: englishTexts.NSCameraUsageDescription,
          photosPermission: englishTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: englishTexts.NSFaceIDUsageDescription }],
      // Without supportsRTL, Android mirrors the English screens on an Arabic or Hebrew phone.
      ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
      ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: BRAND_COLOR }],
      // The plugin's backup rules would move preferences to a new phone without the diary.
      ['expo-secure-store', { configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash.png',
          imageWidth: 120,
          backgroundColor: '#FEFEFE',
          dark: { backgroundColor: '#121212' },
        },
      ],
      ['./scripts/with-android-accent-color', { light: BRAND_COLOR, dark: '#FF8A84' }],
    ],
  };
};
