import type { ExpoConfig } from 'expo/config';

const { env } = process;
const APP_ID = env.APP_ID ?? 'app.repfellow';
const BACKGROUND = '#100e0d';
const ACCENT = '#ff8347';
const appleSignIn = env.APPLE_SIGN_IN === 'on';
/** Google returns to an iOS app by its client id, reversed. */
const googleScheme = `com.googleusercontent.apps.${env.GOOGLE_IOS_CLIENT_ID?.split('.')[0] ?? 'unused'}`;

const config: ExpoConfig = {
  name: 'Repfellow',
  slug: 'repfellow',
  version: '1.0.0',
  scheme: 'repfellow',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: appleSignIn,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/mark-dark.png',
      monochromeImage: './assets/mark-dark.png',
      backgroundColor: ACCENT,
    },
    // Saved chats stay on the phone that they were read on.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ],
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: BACKGROUND,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: ACCENT },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Repfellow uses the photos that you pick for your profile.',
        cameraPermission:
          'Repfellow uses the camera to take photos for your profile.',
        microphonePermission: false,
      },
    ],
    // Also without a client, since it makes Google's pods build.
    ['react-native-nitro-google-signin', { iosUrlScheme: googleScheme }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
  extra: {
    serverUrl: env.SERVER_URL,
    hasMapKey: {
      ios: !!env.GOOGLE_MAPS_IOS_KEY,
      android: !!env.GOOGLE_MAPS_ANDROID_KEY,
    },
    appleSignIn,
    googleWebClientId: env.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: env.GOOGLE_IOS_CLIENT_ID,
  },
};

export default config;
