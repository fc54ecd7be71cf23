const path = require('node:path');
const { withAccentColor, withStorageLimit } = require('./config/androidPlugins');
const colors = require('./config/colors.json');
const { applicationId } = require('./config/identifiers.json');
const { permissions } = require('./locales/en/settings.json');
const { permissions: spanishPermissions } = require('./locales/es/settings.json');

// A plugin requests each permission that it knows unless its option is false.
const PERMISSION_PLUGINS = [
  [
    'expo-camera',
    {
      cameraPermission: permissions.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: permissions.NSPhotoLibraryUsageDescription,
      cameraPermission: permissions.NSCameraUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissions.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
];

// This plugin uploads source maps, and fails the native build when it has no Sentry project.
const SENTRY_PLUGINS = process.env.SENTRY_ORG
  ? [
      [
        '@sentry/react-native/expo',
        { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
      ],
    ]
  : [];

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = function createAppConfig({ projectRoot }) {
  // Expo resolves paths from `projectRoot`, which is dev/ for the development entry.
  function getImagePath(fileName, baseDirectory = projectRoot) {
    return `./${path.relative(baseDirectory, path.join(__dirname, 'assets/brand', fileName))}`;
  }

  return {
    name: 'Rallyset',
    slug: 'rallyset',
    version: '1.0.0',
    scheme: 'rallyset',
    icon: getImagePath('icon.png'),
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: colors.white,
    primaryColor: colors.brand,
    platforms: ['ios', 'android', 'web'],
    locales: { en: { ios: permissions }, es: { ios: spanishPermissions } },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      // A backup would copy the sign-in tokens and the queue of pending changes to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        monochromeImage: getImagePath('adaptive-icon.png'),
        backgroundColor: colors.brand,
      },
      // Without an exact alarm, Android may delay the end-of-rest notification by minutes.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      // Google sign-in redirects to this scheme. iOS registers its bundle identifier by default.
      intentFilters: [
        { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'], data: { scheme: applicationId } },
      ],
    },
    // Expo reads the favicon, unlike the other images, from the working directory.
    web: {
      bundler: 'metro',
      output: 'single',
      favicon: getImagePath('favicon.png', process.cwd()),
    },
    plugins: [
      ...PERMISSION_PLUGINS,
      ...SENTRY_PLUGINS,
      withAccentColor,
      withStorageLimit,
      'expo-web-browser',
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      ['expo-notifications', { icon: getImagePath('notification-icon.png'), color: colors.brand }],
      [
        'expo-splash-screen',
        { image: getImagePath('splash-icon.png'), imageWidth: 112, backgroundColor: colors.white },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY },
      ],
    ],
  };
};
