import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import logins from '../../dev/tickbook_dev/demo/logins.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import { type AppDriver, expect, test } from '../support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_FRAME_COUNT = 6;
const SWITCH_TIMEOUT_MS = 5000;
const BACKGROUND_COLORS = { dark: darkColors.background, light: lightColors.background };

type ColorScheme = keyof typeof BACKGROUND_COLORS;

const { password } = logins;

export const DEMO_LOGINS = {
  admin: { ...logins.admin, password },
  manager: { ...logins.manager, password },
  preparer: { ...logins.preparer, password },
  client: { ...logins.client, password },
};

/** Returns the first frame that equals the one before it; a spinner or a timer may never do so. */
async function takeStableScreenshot(app: AppDriver): Promise<Buffer> {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const frame = await app.page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

function hasVisibleBackground(backgroundColor: string): boolean {
  const expectedStyle = document.createElement('div').style;
  expectedStyle.backgroundColor = backgroundColor;
  return [...document.querySelectorAll('div[aria-hidden]')].some(
    (element) =>
      getComputedStyle(element).backgroundColor === expectedStyle.backgroundColor &&
      element.checkVisibility(),
  );
}

/**
 * Switches the system's appearance, and waits until the app has drawn its background in it. The
 * preview can miss a media change that coincides with a render, so the switch is retried.
 */
async function switchColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(hasVisibleBackground, BACKGROUND_COLORS[colorScheme], {
      timeout: SWITCH_TIMEOUT_MS,
    });
  }).toPass({ timeout: 6 * SWITCH_TIMEOUT_MS });
}

function getFileName(page: Page, name: string, colorScheme: ColorScheme): string {
  const width = page.viewportSize()?.width;
  return `${name}-${colorScheme}${width === 390 ? '' : `-${width}`}.png`;
}

/** Writes the current screen to screenshots/, light and dark. */
export async function writeScreenshots(app: AppDriver, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchColorScheme(app.page, colorScheme);
    const filePath = path.join(OUTPUT_DIRECTORY, getFileName(app.page, name, colorScheme));
    await writeFile(filePath, await takeStableScreenshot(app));
  }
}

/** A test whose `capture(name)` writes the screenshots once no request is pending. */
export const scenario = test.extend<{ capture: (name: string) => Promise<void> }>({
  capture: ({ app }, provide) =>
    provide(async (name) => {
      await app.waitForRequests();
      await writeScreenshots(app, name);
    }),
});

export { expect, getDateFromToday } from '../support/test';
