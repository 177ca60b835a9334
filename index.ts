import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import type { BuildSettings } from './app.config';
import { App } from './src/App';
import { nativeModules } from './src/nativeModules';
import { createCrashReporter } from './src/platform/createCrashReporter';

const { apiUrl, hasFirebase } = Constants.expoConfig?.extra as BuildSettings;
const device = { ...nativeModules, crashReporter: createCrashReporter(hasFirebase) };

registerRootComponent(() => createElement(App, { device, apiUrl }));
