import type { AppDriver } from './support/AppDriver';
import { getVariable } from './support/environment';
import { expect, getDateFromToday, type Schemas, test } from './support/test';
import type { TestFirm } from './support/TestFirm';

const MAX_TAP_COUNT = 8;
const LAST_YEAR = Number(getDateFromToday(0).slice(0, 4)) - 1;

/** Counts every tap on the page from now on. */
async function startCountingTaps(app: AppDriver) {
  const counter = await app.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

async function importClients(firm: TestFirm, namePrefix: string, count: number) {
  const rows = Array.from({ length: count }, (_, index) => `${namePrefix} ${index},Individual`);
  const form = new FormData();
  form.append('file', new Blob([['Name,Type', ...rows].join('\n')]), 'clients.csv');
  const response = await fetch(`${getVariable('E2E_PROXY_URL')}/clients/import`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${firm.admin.api.token}` },
    body: form,
  });
  expect(await response.json()).toMatchObject({ createdCount: count });
}

async function createReturns(
  firm: TestFirm,
  namePrefix: string,
  count: number,
  assigneeUid: string,
) {
  await importClients(firm, namePrefix, count);
  await firm.admin.api.post('/jobs/bulk', {
    clientFilters: { search: namePrefix },
    templateId: (await firm.createTemplate({ taxForm: '1040' })).id,
    jobType: 'individualReturn',
    taxYear: LAST_YEAR,
    assigneeUid,
    reviewerUid: firm.admin.uid,
  });
}

async function countJobs(firm: TestFirm, query: string) {
  return (await firm.admin.api.get<Schemas['JobPage']>(`/jobs?limit=1&${query}`)).totalCount;
}

test('creates 1,000 returns in at most eight taps', async ({ app, firm }) => {
  await Promise.all([importClients(firm, 'Taxpayer', 1000), firm.addMember('Maya Chen')]);
  await app.signIn(firm.admin);
  const getTapCount = await startCountingTaps(app);

  await app.openTab('Jobs');
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Create jobs for many clients/);
  await app.selectOption('Reviewer', 'Maya Chen');
  await app.pressButton('Continue');
  await app.pressButton('Create 1,000 jobs');
  await expect(app.getText('1,000 jobs created')).toBeVisible();

  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await app.pressButton('Done');
  await expect(app.getText('1,000 open jobs')).toBeVisible();
});

test('extends 300 returns in at most eight taps', async ({ app, firm }) => {
  await createReturns(firm, 'Taxpayer', 300, firm.admin.uid);
  await app.signIn(firm.admin);
  const getTapCount = await startCountingTaps(app);

  await app.openTab('Jobs');
  await app.pressButton('Not extended');
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Select all 300 jobs/);
  await app.pressButton('File extension');
  await app.pressButton('Extend 300 jobs');
  await expect(app.getText('300 jobs extended')).toBeVisible();

  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(await countJobs(firm, `dueFrom=${LAST_YEAR + 1}-10-15`)).toBe(300);
});

test('reassigns one member’s 140 jobs in at most eight taps', async ({ app, firm }) => {
  const [sam, maya] = await Promise.all([firm.addMember('Sam Patel'), firm.addMember('Maya Chen')]);
  await createReturns(firm, 'Moved', 140, sam.uid);
  await createReturns(firm, 'Kept', 10, firm.admin.uid);
  await app.signIn(firm.admin);
  const getTapCount = await startCountingTaps(app);

  await app.openTab('Jobs');
  await app.pressButton('Assignee');
  await app.page.getByRole('radio', { name: 'Sam Patel' }).click();
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Select all 140 jobs/);
  await app.pressButton('Reassign');
  await app.pressButton('Maya Chen');
  await app.pressButton('Reassign 140 jobs');
  await expect(app.getText('140 jobs reassigned')).toBeVisible();

  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(await countJobs(firm, `assigneeUid=${maya.uid}`)).toBe(140);
});

test('sets a job to repeat, then pauses it from the client', async ({ app, firm }) => {
  await firm.createClient({ name: 'Copper Kettle Café', kind: 'business' });
  await app.signIn(firm.admin);
  await app.openTab('Clients');
  await app.pressButton(/^Copper Kettle Café/);

  await app.pressButton('New job');
  await app.selectOption('Template', 'Monthly close');
  await app.pressButton('Due date');
  await app.pickDate(getDateFromToday(10));
  await app.selectOption('Repeat', 'Every month');
  await expect(app.getText(/^\w+ \d{4} bookkeeping$/)).toHaveCount(4);
  await app.pressButton('Create job');
  await expect(app.getText('Collect statements')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Bookkeeping, Every month/);
  await app.pressButton('Pause');
  await expect(app.getButton('Resume')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getButton('Bookkeeping, paused')).toBeVisible();
});
