import type { ExpoConfig } from 'expo/config';

// Expo loads this file without a TypeScript resolver, so it cannot import the design tokens.
const pageColor = '#0a0a0a';

const config: ExpoConfig = {
  name: 'Pouch Tracker',
  slug: 'pouch-tracker',
  version: '1.0.0',
  scheme: 'pouchtracker',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: pageColor,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.pouchtracker' },
  android: {
    package: 'app.pouchtracker',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: pageColor,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: pageColor },
    ],
  ],
};

export default config;
