import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles, withGradleProperties } from 'expo/config-plugins';

/** Read by index.ts through expo-constants. */
export interface BuildSettings {
  apiUrl: string;
  hasFirebase: boolean;
}

const IOS_FIREBASE_FILE = './GoogleService-Info.plist';
const ANDROID_FIREBASE_FILE = './google-services.json';

// Expo's loader cannot import src/theme/colors.ts, whose values these repeat.
const LIGHT_BACKGROUND = '#F4F2F0';
const DARK_BACKGROUND = '#141210';
const ICON_BACKGROUND = '#E97E1B';
const ACCENT = '#DD6B00';

const ANDROID_STORAGE_LIMIT_MB = 100;

/** Unless APP_VARIANT is `development`, the build is a release and must be fit to ship. */
function isReleaseBuild(): boolean {
  return process.env.APP_VARIANT !== 'development';
}

function readBuildSettings(projectRoot: string): BuildSettings {
  const isRelease = isReleaseBuild();
  const apiUrl = process.env.API_URL ?? (isRelease ? '' : 'http://localhost:8000');
  const missingFiles = [IOS_FIREBASE_FILE, ANDROID_FIREBASE_FILE].filter(
    (path) => !existsSync(resolve(projectRoot, path)),
  );
  const hint = 'Set APP_VARIANT=development for a build that is not a release.';
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but is "${apiUrl}". ${hint}`);
  }
  if (isRelease && missingFiles.length > 0) {
    throw new Error(`Firebase files are missing: ${missingFiles.join(', ')}. ${hint}`);
  }
  return { apiUrl, hasFirebase: missingFiles.length === 0 };
}

/** Android's date picker and text selection use `colorAccent`, which is teal by default. */
function withAndroidAccent(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
}

/** AsyncStorage holds 6 MB by default, which the response cache and the write queue share. */
function withAndroidStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    );
    return modConfig;
  });
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings(projectRoot);
  const applicationId = process.env.APPLICATION_ID ?? 'com.tickbook.app';
  const usesCleartextTraffic = settings.apiUrl.startsWith('http://');
  const firebasePlugins: ExpoConfig['plugins'] = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ];

  const config: ExpoConfig = {
    name: 'Tickbook',
    slug: 'tickbook',
    version: '1.0.0',
    scheme: 'tickbook',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ACCENT,
    extra: settings,
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      googleServicesFile: settings.hasFirebase ? IOS_FIREBASE_FILE : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: usesCleartextTraffic,
          // A development build loads its bundle from Metro over plain HTTP.
          NSAllowsLocalNetworking: !isReleaseBuild(),
        },
      },
    },
    android: {
      package: applicationId,
      googleServicesFile: settings.hasFirebase ? ANDROID_FIREBASE_FILE : undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ICON_BACKGROUND,
      },
      allowBackup: false,
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-build-properties',
        {
          android: { usesCleartextTraffic },
          ios: settings.hasFirebase
            ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
            : {},
        },
      ],
      ...(settings.hasFirebase ? firebasePlugins : []),
    ],
  };
  return withAndroidStorageLimit(withAndroidAccent(config));
}
