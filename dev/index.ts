import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { nativeModules } from '../src/nativeModules';
import { getExpoGoApiUrl, getPreviewApiUrl } from './apiUrl';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { previewDevice } from './standIns/previewDevice';

// Expo Go has every native module of the app except Crashlytics.
const props =
  Platform.OS === 'web'
    ? { device: previewDevice, apiUrl: getPreviewApiUrl() }
    : {
        device: { ...nativeModules, crashReporter: consoleCrashReporter },
        apiUrl: getExpoGoApiUrl(),
      };

registerRootComponent(() => createElement(App, props));
