import type { ExpoConfig } from 'expo/config';

// Expo loads this file without a TypeScript resolver, so it cannot import the design tokens.
const pageColor = '#0a0a0a';

// Apple and Google each give an id to one developer, so a fork needs its own.
const appId = process.env.APP_ID ?? 'app.pouchtracker';

const widget = {
  name: 'QuickLog',
  title: 'Quick Log',
  description: "See today's count and log a pouch without opening the app.",
};

const config: ExpoConfig = {
  name: 'Pouch Tracker',
  slug: 'pouch-tracker',
  version: '1.0.0',
  scheme: 'pouchtracker',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: pageColor,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    // Buttons in widgets came with iOS 17.
    deploymentTarget: '17.0',
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: pageColor,
    },
    allowBackup: false,
    // Expo's template and the libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/without-unused-capabilities',
    './plugins/with-debug-only-local-http',
    './plugins/with-midnight-redraw',
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-background-task',
    'expo-task-manager',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: pageColor },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widget`,
        groupIdentifier: `group.${appId}`,
        widgets: [
          {
            name: widget.name,
            displayName: widget.title,
            description: widget.description,
            ios: { supportedFamilies: ['systemSmall'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: widget.name,
            label: widget.title,
            description: widget.description,
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
  ],
};

export default config;
