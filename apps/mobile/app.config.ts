import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { findFirebaseFiles } from './plugins/firebaseFiles';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'com.luffline.app';
const BRAND_COLOR = '#0369A1';
const MOTION_PURPOSE = 'Luffline measures your boat’s heel, trim and heading while you sail.';

const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY;
const firebaseFiles = findFirebaseFiles();

const buildNumber = process.env.BUILD_NUMBER || '1';
// The Wear OS app's versionCode is this number plus 1,000,000.
if (!/^[1-9]\d{0,5}$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999, received ${buildNumber}`);
}

/** Firebase's default, Swift Package Manager, needs dynamic frameworks, which break Google Maps. */
const FIREBASE_PLUGINS: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const FIREBASE_IOS_PROPERTIES = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const config: ExpoConfig = {
  name: 'Luffline',
  slug: 'luffline',
  scheme: 'luffline',
  version,
  platforms: ['ios', 'android'],
  // Each route sets its own orientation.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  extra: { hasFirebase: firebaseFiles !== null },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Luffline receives wind and boat speed from your boat’s instruments over Wi-Fi.',
      // react-native-fs links PhotoKit, so App Store Connect rejects an upload without this key.
      NSPhotoLibraryUsageDescription:
        'Luffline opens only the track and polar files that you choose, and never reads your photos.',
    },
    // modules/system-metrics reads the free space to size a recording's reservation.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
    },
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.WAKE_LOCK'],
    // The project template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },

  plugins: [
    './plugins/withBackgroundExecution',
    './plugins/withCurrentIntent',
    './plugins/withDatabaseBackup',
    './plugins/withFileTypes',
    './plugins/withReleaseSigning',
    // A build with the iOS 27 SDK does not launch without the scene lifecycle.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebaseFiles && FIREBASE_IOS_PROPERTIES) } },
    ],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Luffline records your track and speed while you sail.',
        locationAlwaysAndWhenInUsePermission:
          'Luffline keeps recording with the screen locked, and lets your watch start a session.',
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
    // enableBackgroundPlayback would add an Android media service that only lock-screen controls use.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
    ...(process.env.PHONE_APP_ONLY === '1' ? [] : ['./plugins/withWatchApps']),
  ],
};

export default config;
