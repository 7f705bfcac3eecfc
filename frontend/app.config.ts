import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.crosscourt';
const BRAND_BACKGROUND = '#0f172a';

const HEALTH_CONNECT_PERMISSIONS = [
  'HEART_RATE',
  'ACTIVE_CALORIES_BURNED',
  'TOTAL_CALORIES_BURNED',
  'STEPS',
  'DISTANCE',
].map((dataType) => `android.permission.health.READ_${dataType}`);

/** Added by libraries or by the project template, and never used. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'RECORD_AUDIO',
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
].map((permission) => `android.permission.${permission}`);

const config: ExpoConfig = {
  name: 'Crosscourt',
  slug: 'crosscourt',
  version,
  scheme: 'crosscourt',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: '1', config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A backup would copy the sign-in and the cached notes off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    permissions: HEALTH_CONNECT_PERMISSIONS,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_BACKGROUND },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2563eb' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Crosscourt uses the photo you choose as your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Crosscourt uses your location to show open-play sessions near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Crosscourt adds a match to your calendar when you ask it to.',
        remindersPermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Crosscourt shows your heart rate, calories, steps and distance for the activities you log.',
        // App Store validation requires this text even of an app that only reads.
        NSHealthUpdateUsageDescription: 'Crosscourt never writes to Apple Health.',
        background: false,
      },
    ],
    'react-native-health-connect',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY }],
  ],
};

export default config;
