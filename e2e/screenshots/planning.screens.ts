import type { Schemas } from '../support/test';
import { LONG_NAMES } from './longNamesFirm';
import { DEMO_LOGINS, expect, getDateFromToday, scenario } from './scenario';

scenario('job editor', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.manager);
  await app.openTab('Jobs');
  await app.pressButton('New job');
  await app.pressButton('Create job');
  await expect(app.getText('Choose a client.')).toBeVisible();
  await capture('job-editor-errors');

  await app.pressButton('Client');
  await app.page.getByRole('searchbox').last().fill('Harbor Light');
  await app.page.getByRole('radio', { name: /^Harbor Light Bakery/ }).click();
  await app.selectOption('Template', 'S corporation (1120-S)');
  await expect(app.getText(/^Federal deadline/)).toBeVisible();
  await capture('job-editor');

  await app.selectOption('Template', 'Monthly close');
  await app.pressButton('Due date');
  await app.pickDate(getDateFromToday(10));
  await app.selectOption('Repeat', 'Every month');
  await expect(app.getText('This job and the next ones')).toBeVisible();
  await app.getField('Time budget').scrollIntoViewIfNeeded();
  await capture('job-editor-repeat');
});

scenario('recurring job and job changes', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('Clients');
  await app.page.getByRole('searchbox').last().fill('Harbor Light');
  await app.pressButton(/^Harbor Light Bakery/);
  await app.pressButton(/^Bookkeeping, Every month/);
  await expect(app.getText('Next jobs')).toBeVisible();
  await capture('schedule-editor');

  await app.pressButton('Back');
  await app
    .getButton(/Business return/)
    .first()
    .click();
  await app.pressButton('Job actions');
  await app.pressButton(/^Edit job/);
  await expect(app.getButton('Save job')).toBeVisible();
  await capture('job-editor-edit');

  await app.pressButton('Back');
  await app.pressButton('Job actions');
  await app.pressButton(/^File extension/);
  await expect(app.getText(/^Automatic extension/)).toBeVisible();
  await capture('job-extension');
});

scenario('recurring job whose next job exists', async ({ app, capture, firm }) => {
  const { api, uid } = firm.admin;
  const clientId = (await firm.createClient()).id;
  const { schedule } = await api.post<Schemas['ScheduleCreationResult']>('/schedules', {
    clientId,
    templateId: (await firm.createTemplate()).id,
    jobType: 'bookkeeping',
    taxYear: Number(getDateFromToday(0).slice(0, 4)),
    assigneeUid: uid,
    reviewerUid: uid,
    dueDate: getDateFromToday(10),
    frequency: 'monthly',
    leadDays: 7,
  });
  const { title, taxYear, dueDate } = schedule.nextPeriods[0]!;
  await firm.createJob({ clientId, jobType: 'bookkeeping', title, taxYear, dueDate });
  await app.signIn(firm.admin);
  await app.openTab('More');
  await app.pressButton(/^Recurring jobs/);
  await app.pressButton(/^Bookkeeping, Every month/);
  await expect(app.getText('Created')).toBeVisible();
  await capture('schedule-job-exists');
});

scenario('all recurring jobs', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.preparer);
  await app.openTab('More');
  await app.pressButton(/^Recurring jobs/);
  await expect(app.getText('Harbor Light Bakery')).toBeVisible();
  await capture('schedules');
});

scenario('recurring jobs and bulk results of a new firm', async ({ app, capture, firm }) => {
  await firm.createClient({ name: LONG_NAMES.client, kind: 'individual' });
  await app.signIn(firm.admin);
  await app.openTab('More');
  await app.pressButton(/^Recurring jobs/);
  await expect(app.getText('No recurring jobs yet')).toBeVisible();
  await capture('schedules-empty');

  await app.pressButton('Back');
  await app.openTab('Jobs');
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Create jobs for many clients/);
  await app.pressButton('Continue');
  await expect(app.getButton('Create 1 job')).toBeVisible();
  await firm.createClient({ name: 'Ada Lindqvist', kind: 'individual' });
  await app.pressButton('Create 1 job');
  await expect(app.getButton('Create 2 jobs')).toBeVisible();
  await capture('bulk-count-changed');

  await app.pressButton('Create 2 jobs');
  await expect(app.getText('2 jobs created')).toBeVisible();
  await capture('bulk-result');

  await app.pressButton('Done');
  await app.pressButton('New job');
  await app.pressButton('Client');
  await expect(app.getText(LONG_NAMES.client).last()).toBeVisible();
  await app.goOffline();
  await app.page.getByRole('radio', { name: LONG_NAMES.client }).click();
  await expect(app.getText(/^Federal deadline/)).toBeVisible();
  await capture('job-editor-offline');
});

scenario('bulk actions', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('Jobs');
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Create jobs for many clients/);
  await expect(app.getText('All individuals')).toBeVisible();
  await capture('bulk-create');

  await app.pressButton('Except');
  await app.page.getByRole('checkbox').nth(1).click();
  await capture('bulk-create-clients');

  await app.open();
  await app.openTab('Jobs');
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Roll returns forward/);
  await expect(app.getText('No duplicates')).toBeVisible();
  await capture('bulk-roll-forward');

  await app.pressButton('Back');
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Select all/);
  await expect(app.getButton('File extension')).toBeVisible();
  await capture('bulk-actions');

  await app.pressButton('File extension');
  await expect(app.getText(/will be extended$/)).toBeVisible();
  await capture('bulk-extend-count');
});
