import { test as base, expect, type Page } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { TestFirm } from './TestFirm';

interface Fixtures {
  /** The app on one device, not yet launched. An uncaught error in it fails the test. */
  app: AppDriver;
  /** The app on a second device, with its own storage. */
  secondApp: AppDriver;
  firm: TestFirm;
}

async function provideDriver(page: Page, provide: (app: AppDriver) => Promise<void>) {
  const app = await AppDriver.attach(page);
  await provide(app);
  expect(app.uncaughtErrors.map((error) => error.stack)).toEqual([]);
}

export const test = base.extend<Fixtures>({
  app: ({ page }, provide) => provideDriver(page, provide),
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), provide);
    await context.close();
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  firm: async ({}, provide) => provide(await TestFirm.create()),
});

export { expect };
export { getDateFromToday } from './dates';
export { waitForCode, waitForEmail } from './mail';
export { createEmailAddress, signInToApi } from './TestFirm';
export type { AppDriver };
export type { Schemas, TestMember } from './TestFirm';
