import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import logins from '../../dev/tickbook_dev/demo/logins.json';
import { type AppDriver, test } from '../support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_FRAME_COUNT = 6;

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

/** A media change is dispatched with the next frame, and React renders it after that. */
function waitUntilIdle(page: Page): Promise<unknown> {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 5000 })),
      ),
  );
}

function getFileName(page: Page, name: string, colorScheme: string): string {
  const width = page.viewportSize()?.width;
  return `${name}-${colorScheme}${width === 390 ? '' : `-${width}`}.png`;
}

async function captureScreen(app: AppDriver, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await app.waitForRequests();
  for (const colorScheme of ['dark', 'light'] as const) {
    await app.page.emulateMedia({ colorScheme });
    await waitUntilIdle(app.page);
    const filePath = path.join(OUTPUT_DIRECTORY, getFileName(app.page, name, colorScheme));
    await writeFile(filePath, await takeStableScreenshot(app));
  }
}

/** A test whose `capture(name)` writes the current screen to screenshots/, light and dark. */
export const scenario = test.extend<{ capture: (name: string) => Promise<void> }>({
  capture: ({ app }, provide) => provide((name) => captureScreen(app, name)),
});

export { expect, getDateFromToday, signInToApi } from '../support/test';
