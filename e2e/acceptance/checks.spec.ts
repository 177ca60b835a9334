/** The product's eleven acceptance checks, through the UI. */
import { ageInvite } from '../support/ageInvite';
import {
  createJobInEditor,
  expectStatus,
  getStep,
  logTime,
  openJob,
  tickSteps,
} from '../support/jobActions';
import {
  type AppDriver,
  createEmailAddress,
  expect,
  getDateFromToday,
  test,
  waitForCode,
} from '../support/test';
import { THREE_STEPS } from '../support/TestFirm';

async function enterInviteCode(app: AppDriver, code: string) {
  await app.open();
  await app.pressButton('Accept invite');
  await app.getField('Invite code').fill(code);
  await app.pressButton('Continue');
}

async function openClientThread(app: AppDriver, clientName: string) {
  await app.openTab('Messages');
  await app.page.getByRole('tablist', { name: 'Threads' }).getByRole('tab').last().click();
  await app.pressButton(new RegExp(`^${clientName}`));
}

test('1. an owner signs back in with a password that has symbols', async ({ app }) => {
  const owner = { email: createEmailAddress(), password: 'Tax#2024&ok"<' };
  await app.createFirm(owner);

  await app.openTab('More');
  await app.pressButton('Sign out');
  await app.submitSignInForm(owner);

  await expect(app.getText('No jobs yet')).toBeVisible();
});

test('2. invited staff set a password and land on the staff tabs', async ({
  app,
  secondApp,
  firm,
}) => {
  const email = createEmailAddress();
  await app.signIn(firm.admin);
  await app.openTab('More');
  await app.pressButton(/^Team/);
  await app.pressButton('Invite');
  await app.getField('Email').fill(email);
  await app.pressButton('Send invite');

  await enterInviteCode(secondApp, await waitForCode(email));
  await secondApp.getField('Your name').fill('Sam Patel');
  await secondApp.getField('Password').fill('a new password');
  await secondApp.pressButton('Join');

  await expect(secondApp.page.getByRole('tab')).toHaveText([
    'Dashboard',
    'Jobs',
    'Clients',
    'Messages',
    'More',
  ]);
  await secondApp.openTab('More');
  await expect(secondApp.getText(`Staff · ${email}`)).toBeVisible();
});

test('3. a job from a three-step template starts with three unticked steps', async ({
  app,
  firm,
}) => {
  const [client, template, reviewer] = await Promise.all([
    firm.createClient(),
    firm.createTemplate(),
    firm.addMember('Maya Chen'),
  ]);
  await app.signIn(firm.admin);

  await createJobInEditor(app, {
    clientName: client.name,
    templateName: template.name,
    assigneeName: firm.admin.displayName,
    reviewerName: reviewer.displayName,
    dueDate: getDateFromToday(10),
  });

  await expectStatus(app, 'Not started');
  await expect(app.page.getByRole('checkbox')).toHaveCount(3);
  for (const { title } of THREE_STEPS) await expect(getStep(app, title)).not.toBeChecked();
});

test('4. only the reviewer ticks the review step, which completes the job', async ({
  app,
  secondApp,
  firm,
}) => {
  const reviewer = await firm.addMember('Maya Chen');
  const job = await firm.createJob({ reviewerUid: reviewer.uid });
  await Promise.all([app.signIn(firm.admin), secondApp.signIn(reviewer)]);

  await openJob(app, job.clientName!);
  await tickSteps(app, ['Collect documents']);
  await expectStatus(app, 'In progress');
  await expect(getStep(app, 'Review return')).toBeDisabled();

  await openJob(secondApp, job.clientName!);
  await expectStatus(secondApp, 'In progress');
  await getStep(secondApp, 'Review return').click();
  await secondApp.pressButton('Mark 1 earlier step done and approve');

  await expectStatus(secondApp, 'Complete');
  await expectStatus(app, 'Complete');
});

test('5. a job due yesterday is counted and badged as overdue', async ({ app, firm }) => {
  const job = await firm.createJob({ dueDate: getDateFromToday(-1) });
  await firm.admin.api.patch(`/jobs/${job.id}`, { status: 'inProgress' });
  await firm.createJob({ dueDate: getDateFromToday(0), title: 'Due today' });
  await app.signIn(firm.admin);

  await app.pressButton('Overdue, 1');

  const rows = app.getButton(/^Elena Vasquez/);
  await expect(rows).toHaveCount(1);
  await expect(rows.getByText('In progress')).toBeVisible();
  await expect(rows.getByText('Overdue')).toBeVisible();
});

test('6. entries of 90 and 45 minutes are reported as 2.3 hours', async ({ app, firm }) => {
  const job = await firm.createJob();
  await app.signIn(firm.admin);
  await openJob(app, job.clientName!);

  await logTime(app, '90');
  await logTime(app, '45');
  await app.pressButton('Back');
  await app.openTab('More');
  await app.pressButton('Reports');

  await expect(app.page.getByLabel(/^Dan Okafor.*\b2\.3\b/)).toBeVisible();
});

test('7. a client sees their job and thread, and nothing else', async ({ app, firm }) => {
  const { api } = firm.admin;
  const job = await firm.createJob();
  const otherClient = await firm.createClient({ name: 'Redwood Fitness' });
  await api.patch(`/jobs/${job.id}`, { status: 'inProgress' });
  await api.post(`/jobs/${job.id}/time-entries`, { minutes: 95, note: 'Staff only: time' });
  await api.post(`/threads/${job.threadId}/messages`, { body: 'Staff only: message' });
  await api.post(`/threads/${job.clientThreadId}/messages`, { body: 'Welcome aboard.' });
  await app.signIn(await firm.addMember('Elena Vasquez', job.clientId!));

  await expect(app.getText(job.title)).toBeVisible();
  await expect(app.getText('In progress')).toBeVisible();
  await app.pressButton(/Welcome aboard/);
  await expect(app.getText('Welcome aboard.')).toBeVisible();
  await expect(app.page.locator('body')).not.toContainText(/Staff only|1h 35m|Redwood/);

  for (const threadId of [otherClient.threadId, job.threadId]) {
    await app.open(`/thread/${threadId}`);
    await expect(app.getText('Not found.')).toBeVisible();
  }
});

test("8. a client's answer to a request appears in the staff thread", async ({
  app,
  secondApp,
  firm,
}) => {
  const client = await firm.createClient();
  const portalMember = await firm.addMember('Elena Vasquez', client.id);
  await Promise.all([app.signIn(firm.admin), secondApp.signIn(portalMember)]);

  await openClientThread(app, client.name);
  await app.pressButton('Send a request');
  await app.getField('Question').fill('Did you sell any stock?');
  await app.pressButton('Send request');

  await secondApp.pressButton('Answer');
  await secondApp.getField('Your answer').fill('Yes, in August.');
  await secondApp.pressButton('Send answer');

  await expect(app.getText('Answered')).toBeVisible();
  await expect(app.getText('Yes, in August.').first()).toBeVisible();
});

test('9. a message written offline is pending, and is sent once', async ({ app, firm }) => {
  const client = await firm.createClient();
  await app.signIn(firm.admin);
  await openClientThread(app, client.name);
  await expect(app.getText('No messages yet')).toBeVisible();

  await app.goOffline();
  await app.getField('Message the client').fill('Your return is ready.');
  await app.pressButton('Send');
  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getText('Pending')).toBeVisible();
  await app.goOnline();

  await expect(app.getText('Pending')).toBeHidden();
  await expect(app.getText('Your return is ready.')).toHaveCount(1);
  expect(await firm.admin.api.get(`/threads/${client.threadId}/messages`)).toMatchObject({
    items: [{ body: 'Your return is ready.' }],
  });
});

test('10. an expired invite code is refused', async ({ app, firm }) => {
  const email = createEmailAddress();
  await firm.admin.api.post('/invites', { email, role: 'staff' });
  const code = await waitForCode(email);
  ageInvite(email, 14);

  await enterInviteCode(app, code);

  await expect(app.getText('This invite is no longer valid.')).toBeVisible();
});

test('11. a client with a job can be archived but not deleted', async ({ app, firm }) => {
  const job = await firm.createJob();
  await app.signIn(firm.admin);
  await app.openTab('Clients');
  await app.pressButton(new RegExp(`^${job.clientName}`));

  await app.pressButton('Client actions');

  await expect(app.getButton(/^Archive/)).toBeEnabled();
  await expect(app.getButton(/^Delete/)).toHaveCount(0);
});
