import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/config';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
});
