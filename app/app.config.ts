import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'com.pindocket.app';
const BRAND_GREEN = '#26413C';

const cameraPermission =
  'Pindocket uses the camera to scan labels and to add photos and video to your work.';
const microphonePermission =
  'Pindocket uses the microphone for the voice clips and videos that you add to your work.';
const photosPermission = 'Pindocket adds the photos and videos that you choose to your work.';

const config: ExpoConfig = {
  name: 'Pindocket',
  slug: 'pindocket',
  scheme: 'pindocket',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Ties a build to one server. Without it, the domain ID is taken as the server's host name.
  extra: { apiHost: process.env.PINDOCKET_API_HOST || undefined },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The local network stays open, since a development build loads its code from there.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    // Changes are applied from the last plugin to the first, so this one has the final word.
    './plugins/withoutRemotePush',
    './plugins/withoutCleartext',
    './plugins/withoutICloudBackup',
    './plugins/withSourceMapApart',
    ['./plugins/withStorageSize', { megabytes: 64 }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    'expo-background-task',
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    // Android would swap left and right on an Arabic or Hebrew phone, and mirror every pin.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Pindocket shows where you are on the map.',
        locationAlwaysAndWhenInUsePermission:
          'While you have tracking on, Pindocket shares your latest position with your administrators.',
        locationAlwaysPermission: false,
        // Never shown. Apple refuses a build without it, since the module links the motion API.
        motionUsagePermission: 'Pindocket does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_GREEN },
    ],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
  ],
};

export default config;
