import type { ExpoConfig } from 'expo/config';

import appPackage from './package.json';

const APP_ID = 'app.socialcommerce';
const CAMERA_REASON = 'Take photos and record reels that you choose to share.';
const MICROPHONE_REASON = 'Record the sound of your reels.';

const interFaces = [
  { weight: 500, name: '500Medium' },
  { weight: 600, name: '600SemiBold' },
  { weight: 700, name: '700Bold' },
].map(({ weight, name }) => ({
  weight,
  path: require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
}));

const config: ExpoConfig = {
  name: 'Social Commerce',
  slug: 'social-commerce',
  scheme: 'socialcommerce',
  version: appPackage.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    // Notifee's packed core asks for these four. They are repeated here, where the permission check can see them.
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
    // Libraries ask for these, for features that the app doesn't use.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: interFaces.map((face) => face.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: interFaces }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F9FAFB',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose the photos and videos that you want to share.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find listings near you, and set the pickup point of your own listings.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      // Notifee ships its Android core as a Maven folder inside its package.
      { android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-video',
    './plugins/withAndroidExtras',
  ],
};

export default config;
