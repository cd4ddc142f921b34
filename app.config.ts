import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'se.kvist.app';
const CAMERA_PERMISSION =
  'Kvist använder kameran när du tar bilder till inlägg, lärloggar och inlämningar.';
const PHOTOS_PERMISSION = 'Kvist använder bildbiblioteket när du väljer bilder att bifoga.';

const SHARED_MIME_TYPES = [
  'image/*',
  'text/plain',
  'text/csv',
  'application/pdf',
  'application/rtf',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'application/vnd.oasis.opendocument.text',
  'application/vnd.oasis.opendocument.spreadsheet',
  'application/vnd.oasis.opendocument.presentation',
];
// Above the attachment limit: iOS hides the app from a larger share without saying why.
const MAX_SHARED_ITEM_COUNT = 50;

/** Android's default of 6 MB would let the query cache crowd out drafts. */
function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
    return gradleConfig;
  });
}

export default withAsyncStorageSize({
  name: 'Kvist',
  slug: 'kvist',
  version: '0.1.0',
  scheme: APP_ID,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    sv: {
      ios: {
        NSCameraUsageDescription: CAMERA_PERMISSION,
        NSPhotoLibraryUsageDescription: PHOTOS_PERMISSION,
      },
    },
    en: {
      ios: {
        NSCameraUsageDescription:
          'Kvist uses the camera when you take photos for posts, learning logs and hand-ins.',
        NSPhotoLibraryUsageDescription:
          'Kvist uses the photo library when you choose photos to attach.',
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleDevelopmentRegion: 'sv', CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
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
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1A5EE6' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F0F1F5',
        dark: { backgroundColor: '#1A202C' },
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APP_ID}.share`,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: MAX_SHARED_ITEM_COUNT,
            supportsImageWithMaxCount: MAX_SHARED_ITEM_COUNT,
            supportsFileWithMaxCount: MAX_SHARED_ITEM_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_MIME_TYPES,
          multipleShareMimeTypes: SHARED_MIME_TYPES,
        },
      },
    ],
    'expo-font',
    'expo-localization',
  ],
  extra: { apiUrl: process.env.PUBLIC_URL },
});
