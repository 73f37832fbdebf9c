// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withoutIosBackup } from './plugins/withoutIosBackup';
import { parseAppConfig } from './src/config/appConfig';
import { lightColors } from './src/theme/tokens';

const APPLICATION_ID = 'ru.domvstroyu.app';

/** Returns the native configuration; `rootDirectory` is the path from the Expo project to this file. */
export function createExpoConfig(rootDirectory: string): ExpoConfig {
  const assetDirectory = `${rootDirectory}/assets`;
  return {
    name: 'Дом в строю',
    slug: 'dom-v-stroyu',
    scheme: 'domvstroyu',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: lightColors.primary,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      infoPlist: {
        CFBundleDevelopmentRegion: 'ru',
        CFBundleLocalizations: ['ru'],
        NSLocationDefaultAccuracyReduced: true,
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // A backup would copy the profile and the help requests off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: lightColors.brandNavy,
      },
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      // The sitemap is a developer's screen that a deep link could open.
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          backgroundColor: lightColors.brandNavy,
          // Android crops the splash image to a circle, which leaves no room for the name.
          android: { image: `${assetDirectory}/splash-android.png`, imageWidth: 200 },
          ios: { image: `${assetDirectory}/splash-ios.png`, imageWidth: 220 },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Примерное местоположение нужно, чтобы показать на карте новостройки рядом с вами.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Доступ к фото нужен, чтобы приложить документы к обращению.',
          cameraPermission: 'Камера нужна, чтобы сфотографировать документы для обращения.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
    ],
  };
}

export default function createProductionConfig(): ExpoConfig {
  // Fails the build, rather than the first launch, when a setting is missing.
  parseAppConfig(process.env);
  return withoutIosBackup(createExpoConfig('.'));
}
