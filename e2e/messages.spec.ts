import type { AppDriver } from './support/AppDriver';
import { expect, test, waitForEmail } from './support/test';

const QUESTION = 'When did you buy the oven?';

async function openThread(app: AppDriver, threadId: string) {
  await app.open(`/thread/${threadId}`);
}

async function sendMessage(app: AppDriver, fieldName: string, body: string) {
  await app.getField(fieldName).fill(body);
  await app.pressButton('Send');
}

test('a client sees their status and messages live, and no internal one', async ({
  app,
  secondApp: clientApp,
  firm,
}) => {
  const client = await firm.createClient();
  const job = await firm.createJob({ clientId: client.id, title: 'Your return' });
  await firm.admin.api.post(`/jobs/${job.id}/time-entries`, { minutes: 90, note: 'Research' });
  await clientApp.signIn(await firm.addMember('Jo Harper', client.id));
  await app.signIn(firm.admin);
  await expect(clientApp.getText('Scheduled')).toBeVisible();

  await openThread(app, job.threadId);
  await sendMessage(app, 'Message the team', 'Internal remark');
  await expect(app.getText(/^You · /)).toBeVisible();
  await openThread(app, client.threadId);
  await sendMessage(app, 'Message the client', 'We have started');
  await firm.admin.api.patch(`/jobs/${job.id}`, { status: 'inProgress' });

  await expect(clientApp.getText('We’re working on it.')).toBeVisible();
  await expect(clientApp.getButton(/1 unread, Dan: We have started/)).toBeVisible();
  await expect(clientApp.getText(/Internal remark|Research|1h 30m/)).toHaveCount(0);
});

test('a client answers a request, and staff see it live', async ({
  app,
  secondApp: clientApp,
  firm,
}) => {
  const client = await firm.createClient();
  const job = await firm.createJob({ clientId: client.id, title: 'Your return' });
  const portalMember = await firm.addMember('Jo Harper', client.id);
  await clientApp.signIn(portalMember);
  await app.signIn(firm.admin);
  await app.openTab('Messages');
  await app.page.getByRole('tablist', { name: 'Threads' }).getByText('Clients').click();
  await app.pressButton(/^Elena Vasquez/);

  await app.pressButton('Send a request');
  await app.getField('Question').fill(QUESTION);
  await app.selectOption('Job', job.title);
  await app.pressButton('Send request');
  await expect(clientApp.getText('Waiting for you')).toBeVisible();
  await clientApp.pressButton('Answer');
  await clientApp.getField('Your answer').fill('In June.');
  await clientApp.pressButton('Send answer');

  await expect(app.getText('Answered')).toBeVisible();
  await expect(app.getText('In June.')).toBeVisible();
  await expect(app.getText(QUESTION)).toHaveCount(1);
  await expect(clientApp.getText('We’re working on it.')).toBeVisible();
  await waitForEmail(portalMember.email, /New request/);
});

test('a mention raises a colleague’s count until they read it', async ({
  app,
  secondApp: colleagueApp,
  firm,
}) => {
  await colleagueApp.signIn(await firm.addMember('Sam Patel'));
  await app.signIn(firm.admin);
  await colleagueApp.openTab('Messages');
  await app.openTab('Messages');
  await app.pressButton('New thread');
  await app.getField('Subject').fill('Extension plan');
  await app.pressButton('Start thread');

  await app.getField('Message the team').pressSequentially('Over to you @pa');
  await app.pressButton('@Sam Patel');
  await app.pressButton('Send');

  await expect(colleagueApp.getText('1 unread')).toBeVisible();
  await colleagueApp.pressButton(/^Extension plan, 1 unread/);
  await expect(colleagueApp.getText('Over to you @Sam Patel')).toBeVisible();
  await colleagueApp.pressButton('Back');
  await expect(colleagueApp.getText('Nothing unread')).toBeVisible();
});

test('scrolling up loads a long thread to its first message', async ({ app, firm }) => {
  const { threadId } = await firm.createClient();
  for (let index = 1; index <= 120; index++) {
    await firm.admin.api.post(`/threads/${threadId}/messages`, { body: `Message ${index}` });
  }
  await app.signIn(firm.admin);
  await openThread(app, threadId);
  await app.getText('Message 120').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, -1500);
    await expect(app.getText('Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('a request and its answer, both made offline, start and end the wait', async ({
  app,
  secondApp: clientApp,
  firm,
}) => {
  const client = await firm.createClient();
  const job = await firm.createJob({ clientId: client.id, title: 'Your return' });
  await clientApp.signIn(await firm.addMember('Jo Harper', client.id));
  await app.signIn(firm.admin);
  await openThread(app, client.threadId);
  await expect(app.getText('No messages yet')).toBeVisible();
  await app.waitForRequests();

  await app.goOffline();
  await app.pressButton('Send a request');
  await app.getField('Question').fill(QUESTION);
  await app.selectOption('Job', job.title);
  await app.pressButton('Send request');
  await expect(app.getText('Pending')).toBeVisible();
  await app.goOnline();
  await expect(clientApp.getText('Waiting for you')).toBeVisible();

  await clientApp.goOffline();
  await clientApp.pressButton('Answer');
  await clientApp.getField('Your answer').fill('In June.');
  await clientApp.pressButton('Send answer');
  await expect(clientApp.getText('Pending')).toBeVisible();
  await clientApp.goOnline();

  await expect(app.getText('In June.')).toHaveCount(1);
  await expect(clientApp.getText('We’re working on it.')).toBeVisible();
  await expect(clientApp.getButton(/Answered: In June/)).not.toHaveAccessibleName(/unread/);
});

test('reading on one device clears the count on another', async ({ app, secondApp, firm }) => {
  const client = await firm.createClient();
  const portalMember = await firm.addMember('Jo Harper', client.id);
  await app.signIn(firm.admin);
  await secondApp.signIn(firm.admin);
  await secondApp.openTab('Messages');
  await portalMember.api.post(`/threads/${client.threadId}/messages`, { body: 'Any news?' });
  await expect(secondApp.getText('1 unread')).toBeVisible();

  await openThread(app, client.threadId);

  await expect(secondApp.getText('Nothing unread')).toBeVisible();
});
