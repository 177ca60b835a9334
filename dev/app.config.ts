import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tickbook',
  slug: 'tickbook-dev',
  scheme: 'tickbook',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: true },
  web: { output: 'single' },
};

export default config;
