import type { AppDriver } from '../support/test';
import { expect, scenario, writeScreenshots } from './scenario';

async function captureSkeleton(app: AppDriver, name: string): Promise<void> {
  const skeleton = app.page.getByRole('progressbar', { name: 'Loading' }).last();
  await expect(skeleton).toBeVisible();
  await writeScreenshots(app, name);
  await expect(skeleton).toBeVisible();
}

/** Leaves the API's reads of jobs and threads, and so the Dashboard, without a response. */
async function stallReads(app: AppDriver): Promise<void> {
  await app.page.route(/\/(dashboard|jobs|threads)\b/, () => undefined);
}

for (const tabName of ['Dashboard', 'Jobs', 'Messages']) {
  scenario(`first load of ${tabName}`, async ({ app, firm }) => {
    await stallReads(app);
    await app.signIn(firm.admin);
    await app.openTab(tabName);
    await captureSkeleton(app, `loading-${tabName.toLowerCase()}`);
  });
}

for (const [linkName, idField, heading] of [
  ['job', 'id', 'Job'],
  ['thread', 'threadId', 'Thread'],
] as const) {
  scenario(`first load of a ${linkName}`, async ({ app, firm }) => {
    const job = await firm.createJob();
    await stallReads(app);
    await app.signIn(firm.admin);
    await app.open(`/${linkName}/${job[idField]}`);
    await expect(app.getText(heading)).toBeVisible();
    await captureSkeleton(app, `loading-${linkName}`);
  });
}
