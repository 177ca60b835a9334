import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ConfigContext } from 'expo/config';

import createConfig from '../app.config';

let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'tickbook-config-'));
});

afterEach(() => {
  rmSync(projectRoot, { recursive: true });
  jest.restoreAllMocks();
});

function addFirebaseFiles() {
  for (const name of ['google-services.json', 'GoogleService-Info.plist']) {
    writeFileSync(join(projectRoot, name), '');
  }
}

function readConfig(env: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...env });
  return createConfig({ projectRoot } as ConfigContext);
}

it('refuses a release with a plain HTTP address', () => {
  addFirebaseFiles();

  expect(() => readConfig({ API_URL: 'http://api.example.com' })).toThrow(
    'API_URL must start with https://',
  );
});

it('refuses a release without the Firebase files', () => {
  expect(() => readConfig({ API_URL: 'https://api.example.com' })).toThrow(
    'Firebase files are missing',
  );
});

it('allows a release no cleartext traffic', () => {
  addFirebaseFiles();

  const config = readConfig({ API_URL: 'https://api.example.com' });

  expect(config.ios?.infoPlist?.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(config.plugins).toContainEqual([
    'expo-build-properties',
    expect.objectContaining({ android: { usesCleartextTraffic: false } }),
  ]);
});

it('gives a release Crashlytics', () => {
  addFirebaseFiles();

  const config = readConfig({ API_URL: 'https://api.example.com' });

  expect(config.extra).toEqual({ apiUrl: 'https://api.example.com', hasFirebase: true });
  expect(config.plugins).toContain('@react-native-firebase/crashlytics');
});

it('leaves Firebase out of a development build without its files', () => {
  const config = readConfig({ APP_VARIANT: 'development' });

  expect(config.extra?.hasFirebase).toBe(false);
  expect(JSON.stringify(config.plugins)).not.toContain('firebase');
});
