import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import packageJson from './package.json';

const APP_ID = 'app.waymeter';

const BRAND_COLOR = '#0F766E';
const LIGHT_PAGE_COLOR = '#F9FBFB';
const DARK_PAGE_COLOR = '#0A1416';

const MOTION_PERMISSION_TEXT = 'Waymeter counts your steps while you record a walk.';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim();

/** Removes the `fetch` background mode, which expo-task-manager adds unconditionally. */
const withoutBackgroundFetch: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (plistConfig) => {
    const plist = plistConfig.modResults;
    if (Array.isArray(plist.UIBackgroundModes)) {
      plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    }
    return plistConfig;
  });

const config: ExpoConfig = {
  name: 'Waymeter',
  slug: 'waymeter',
  scheme: 'waymeter',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    // An iPad ignores the HUD's orientation lock without this.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The alert tone plays with the screen locked.
      UIBackgroundModes: ['audio'],
      NSLocalNetworkUsageDescription:
        'Waymeter connects to your backup server if it is on this network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // A system backup would upload the location history and clone the installation ID.
    allowBackup: false,
    // expo-task-manager persists the jobs that deliver fixes.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // The project template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Waymeter uses your location to show your speed and to record the distance and route of your trips.',
        locationAlwaysAndWhenInUsePermission:
          'Waymeter keeps recording a trip while it is not on screen. It uses your location in the background only during a trip.',
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        // false would delete the Info.plist key that the pedometer needs.
        motionUsagePermission: MOTION_PERMISSION_TEXT,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION_TEXT }],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android this adds a media service that only lock screen controls use.
        enableBackgroundPlayback: false,
      },
    ],
    // Its backup rules also keep the databases out of a phone-to-phone transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default withoutBackgroundFetch(config);
