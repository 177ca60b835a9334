/** Exports the production entry for iOS and Android, and checks each bundle's sources and size. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createExpoCommand } from './launcher/expo';
import { DEV_DIRECTORY } from './launcher/paths';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test)\/|\/node_modules\/react-native-web\//;

function exportBundles(outputDirectory: string): void {
  const { executable, args, env } = createExpoCommand([
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ]);
  execFileSync(executable, args, {
    cwd: path.dirname(DEV_DIRECTORY),
    // A release's config needs the Firebase files. The variant does not change the bundle.
    env: { ...process.env, ...env, APP_VARIANT: 'development' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTE_COUNT}`);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tickbook-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
