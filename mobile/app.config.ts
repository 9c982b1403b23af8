import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const APPLICATION_ID = 'app.keyday.mobile'

// The theme's header colours. Expo compiles this file alone, so it cannot import the theme.
const LIGHT_HEADER_COLOR = '#1247B5'
const DARK_HEADER_COLOR = '#12264F'

/** The host whose `/open/` links open the app directly, once the server lists its signing ids. */
const linkHosts = process.env.PUBLIC_URL ? [new URL(process.env.PUBLIC_URL).hostname] : undefined

const CAMERA_PERMISSION = 'Keyday uses the camera to photograph documents for your settlement.'

const config: ExpoConfig = {
  name: 'Keyday',
  slug: 'keyday',
  scheme: 'keyday',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_HEADER_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts?.map((host) => `applinks:${host}`),
    infoPlist: {
      // Debug builds reach Metro over the local network. The API address must be https.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // "Save Image" in the share sheet runs inside the app, which iOS ends if this is missing.
      NSPhotoLibraryAddUsageDescription:
        'Keyday saves an image to your photos when you choose Save Image.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    intentFilters: linkHosts?.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/open/' },
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_HEADER_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        // An app built with Xcode 27 crashes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Keyday uses the photos you choose as documents for your settlement.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    // The text is English only. By default, Android mirrors the layout in a right-to-left locale.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_HEADER_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: LIGHT_HEADER_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_HEADER_COLOR },
      },
    ],
  ],
}

export default config
