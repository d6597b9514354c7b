import type { ExpoConfig } from 'expo/config';

// Build settings; docs/phone-builds.md describes them.
const applicationId = process.env.APPLICATION_ID ?? 'app.frostline';
const googleServicesFile = process.env.GOOGLE_SERVICES_FILE;
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';

const BACKGROUND_COLOR = '#161C30';
const ACCENT_COLOR = '#3CCBFF';

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From androidx.biometric, a dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From ShortcutBadger, a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Frostline',
  slug: 'frostline',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/images/icon.png',
  android: {
    package: applicationId,
    googleServicesFile,
    // A restored backup would replay another phone's cache and offline queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails with this entitlement until Apple has approved it for the application id.
      ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  plugins: [
    './plugins/withAlarmSounds',
    ['./plugins/withAsyncStorageLimit', { sizeMegabytes: 64 }],
    '@react-native-community/datetimepicker',
    'expo-asset',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Android 8 introduced notification channels, which carry the alarm sound.
          minSdkVersion: 26,
          // react-native-pdf's PDFium and React Native each bundle this library.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
    'expo-font',
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    // iOS allows a right-to-left layout only for a language that the bundle declares.
    ['react-native-localize', { locales: ['en', 'ar'] }],
  ],
};

export default config;
