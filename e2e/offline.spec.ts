import { randomUUID } from 'node:crypto';

import { expect, getDateFromToday, test, type AppDriver } from './support/test';

/** Each list, with a text that only its loaded data shows. */
const TABS = {
  Dashboard: /Collect documents/,
  Jobs: /^Elena Vasquez/,
  Clients: /^Elena Vasquez/,
  Messages: /Draft is ready/,
};
const MORE_SCREENS = {
  'My time': /Sorted receipts/,
  'Recurring jobs': /Elena Vasquez/,
  'Open requests': /Which bank\?/,
  Templates: /^Three steps/,
  Team: /^Dan Okafor/,
  Workload: /^Dan Okafor/,
  Reports: /^Dan Okafor/,
};

async function visitLists(app: AppDriver, bannerCount: number): Promise<void> {
  async function expectContent(text: RegExp): Promise<void> {
    await expect(app.getText(text).first()).toBeVisible();
    await expect(app.getText('Offline')).toHaveCount(bannerCount);
    await app.waitForRequests();
  }

  for (const [name, text] of Object.entries(TABS)) {
    await app.openTab(name);
    await expectContent(text);
  }
  await app.openTab('More');
  for (const [name, text] of Object.entries(MORE_SCREENS)) {
    await app.pressButton(new RegExp(`^${name}`));
    await expectContent(text);
    await app.pressButton('Back');
  }
}

test('every list opens under the Offline banner after a restart', async ({ app, firm }) => {
  const { api, uid } = firm.admin;
  const today = getDateFromToday(0);
  const templateId = (await firm.createTemplate()).id;
  const job = await firm.createJob({ templateId, dueDate: today });
  await api.post(`/jobs/${job.id}/time-entries`, { minutes: 45, note: 'Sorted receipts' });
  await api.post(`/threads/${job.threadId}/messages`, { id: randomUUID(), body: 'Draft is ready' });
  await api.post('/requests', {
    id: randomUUID(),
    threadId: job.clientThreadId,
    question: 'Which bank?',
  });
  await api.post('/schedules', {
    clientId: job.clientId,
    templateId,
    jobType: 'bookkeeping',
    taxYear: job.taxYear,
    assigneeUid: uid,
    reviewerUid: uid,
    frequency: 'monthly',
    dueDate: getDateFromToday(60),
  });
  await app.signIn(firm.admin);
  await visitLists(app, 0);

  await app.blockServer();
  await app.open();

  await visitLists(app, 1);
});
