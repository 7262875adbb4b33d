import type { ExpoConfig } from 'expo/config';

import { common } from './locales/en.json';
import { version } from './package.json';
import { readLocales } from './plugins/readLocales';

const APPLICATION_ID = 'app.flarepath';
const BRAND_COLOR = '#852C3A';

// App Store Connect rejects an upload without a purpose string for each API that a library links
// (ITMS-90683). The app requests neither permission, so iOS never shows these texts.
const UNUSED_MOTION_PURPOSE = 'Flarepath does not read motion or fitness activity.';
const UNUSED_HEALTH_UPDATE_PURPOSE = 'Flarepath does not write to Health.';

/** Returns the iOS permission prompts in every language. Android words its own. */
function readPermissionPrompts(): ExpoConfig['locales'] {
  const entries = readLocales(__dirname).map(({ appleLanguage, texts }) => {
    const ios = {
      NSLocationWhenInUseUsageDescription: texts.common.permissions.location,
      NSHealthShareUsageDescription: texts.common.permissions.health,
    };
    return [appleLanguage, { ios }];
  });
  return Object.fromEntries(entries);
}

const config: ExpoConfig = {
  name: 'Flarepath',
  slug: 'flarepath',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: readPermissionPrompts(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // `pod install` appends the libraries' reasons, and adds this file to the watch target too.
    // A second manifest in native/apple-watch/ would fail the build as a duplicate output.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, and crashes without it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_OXYGEN_SATURATION',
      'android.permission.health.READ_SKIN_TEMPERATURE',
    ],
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Plugins change a file in reverse order, so this one sees the result of all the others.
    './plugins/withoutBackgroundFetch',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: common.permissions.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: UNUSED_MOTION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: common.permissions.health,
        NSHealthUpdateUsageDescription: UNUSED_HEALTH_UPDATE_PURPOSE,
        background: false,
      },
    ],
    './plugins/withPrivacyPolicyActivity',
    '@react-native-community/datetimepicker',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    './plugins/withRequiredMapsKey',
    './plugins/withRequiredAirspace',
    ['@bacons/apple-targets', { root: './native' }],
    './plugins/withKnownRegions',
    './plugins/withWearApp',
    './plugins/withTileUserAgent',
    './plugins/withBackupRules',
  ],
};

export default config;
