import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/config';

const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 568, 390: 844, 768: 1024 };

const width = process.env.SCREEN_WIDTH ?? '390';
const height = HEIGHTS_BY_WIDTH[width];
if (!height) throw new Error(`SCREEN_WIDTH must be 320, 390 or 768, not ${width}`);

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  globalSetup: '../support/globalSetup.ts',
  metadata: { hasDemoFirm: true },
  // The scenarios share the demo firm.
  workers: 1,
  use: { viewport: { width: Number(width), height }, deviceScaleFactor: 2 },
});
