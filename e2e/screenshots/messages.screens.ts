import { getDateFromToday, type Schemas } from '../support/test';
import { LONG_NAMES } from './longNamesFirm';
import { DEMO_LOGINS, expect, scenario } from './scenario';

scenario('messages tab', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('Messages');
  await expect(app.getButton(/, \w+: /).first()).toBeVisible();
  await capture('messages-internal');

  await app.pressButton('New thread');
  await expect(app.getText('Maya Chen').last()).toBeVisible();
  await capture('messages-new-thread');
  await app.pressButton('Close');

  await app
    .getButton(/, \w+: /)
    .first()
    .click();
  await app.getField('Message the team').fill('Can you take this one, @');
  await expect(app.getButton('@Maya Chen')).toBeVisible();
  await capture('messages-internal-thread');
  await app.pressButton('Back');

  await app.page.getByRole('tablist', { name: 'Threads' }).getByText('Clients').click();
  await expect(app.getButton(/^Harbor Light Bakery/).last()).toBeVisible();
  await capture('messages-clients');

  await app.pressButton(/^Open requests/);
  await expect(app.getButton('Withdraw').first()).toBeVisible();
  await capture('messages-open-requests');
});

scenario('client thread', async ({ app, capture, firm }) => {
  const { id, threadId } = await firm.createClient({ name: 'Harbor Light Bakery' });
  await firm.createJob({ clientId: id });
  const staffApi = firm.admin.api;
  const clientApi = (await firm.addMember('Jo Harper', id)).api;
  const messagesPath = `/threads/${threadId}/messages`;
  await app.signIn(firm.admin);
  await app.open(`/thread/${threadId}`);
  await expect(app.getText('No messages yet')).toBeVisible();
  await capture('messages-empty-thread');

  await staffApi.post(messagesPath, { body: 'Your books tie out. Two questions and we can file.' });
  const request = await staffApi.post<Schemas['RequestRead']>('/requests', {
    threadId,
    question: 'When did you start using the new oven?',
  });
  await clientApi.post(`/requests/${request.id}/answer`, { answer: 'We bought the oven in June.' });
  await staffApi.post('/requests', {
    threadId,
    question: 'Did the business pay your health insurance?',
    dueDate: getDateFromToday(2),
  });
  await clientApi.post(messagesPath, { body: 'I’ll check with our bookkeeper tonight.' });
  await expect(app.getText(/our bookkeeper/)).toBeVisible();
  await capture('messages-client-thread');

  await app.pressButton('Send a request');
  await expect(app.getText('Not for one job')).toBeVisible();
  await capture('messages-send-request');
  await app.pressButton('Close');

  await app.goOffline();
  await app.getField('Message the client').fill('Perfect, thank you.');
  await app.pressButton('Send');
  await app.getField('Message the client').fill('Is your EIN 00-0000042?');
  await app.pressButton('Send');
  await expect(app.getText(/full tax ID/)).toBeVisible();
  await capture('messages-offline-thread');
});

scenario('client home', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.client);
  await expect(app.getButton('Answer').first()).toBeVisible();
  await capture('messages-client-home');

  await app.pressButton('Answer');
  await expect(app.getField('Your answer')).toBeVisible();
  await capture('messages-answer');
  await app.pressButton('Close');

  await app.pressButton(/^Okafor & Chen/);
  await expect(app.getButton('Answer').last()).toBeVisible();
  await capture('messages-firm-thread');
});

scenario('long names and a long thread', async ({ app, capture, firm }) => {
  const { id, threadId } = await firm.createClient({ name: LONG_NAMES.client });
  const job = await firm.createJob({ clientId: id, title: `Return of ${LONG_NAMES.client}` });
  const portalMember = await firm.addMember(LONG_NAMES.portalMember, id);
  const messagesPath = `/threads/${threadId}/messages`;
  const link = `https://files.example.com/${'0123456789abcdef'.repeat(4)}`;
  for (let index = 1; index <= 20; index++) {
    await portalMember.api.post(messagesPath, { body: `Receipt ${index} is in the mail.` });
  }
  await portalMember.api.post(messagesPath, { body: link });
  await firm.admin.api.post('/requests', {
    threadId,
    jobId: job.id,
    question: `Is ${link} the final ledger?`,
    dueDate: getDateFromToday(0),
    setAwaitingClient: true,
  });

  await app.signIn(firm.admin);
  await app.open(`/thread/${threadId}`);
  await app.getField('Message the client').fill('Thank you for the receipts. '.repeat(137));
  await expect(app.getButton('Withdraw')).toBeVisible();
  await capture('messages-long-thread');

  await app.getField('Message the client').fill('');
  await app.getButton('Withdraw').hover();
  await app.page.mouse.wheel(0, -600);
  await expect(app.getButton('Go to the newest message')).toBeVisible();
  await portalMember.api.post(messagesPath, { body: 'Yes, that is the one.' });
  await expect(app.getButton('Go to the newest message')).toHaveText('1');
  await capture('messages-scrolled-thread');

  await app.pressButton('Go to the newest message');
  await app.pressButton('Withdraw');
  await expect(app.getButton('Withdraw request')).toBeVisible();
  await capture('messages-withdraw');
});

scenario('a client with long names', async ({ app, capture, firm }) => {
  const { id, threadId } = await firm.createClient({ name: LONG_NAMES.client });
  const job = await firm.createJob({ clientId: id, title: `Return of ${LONG_NAMES.client}` });
  await app.signIn(await firm.addMember(LONG_NAMES.portalMember, id));
  await firm.admin.api.post('/requests', {
    threadId,
    jobId: job.id,
    question: 'Is the ledger final?',
    setAwaitingClient: true,
  });
  await expect(app.getText('Waiting for you')).toBeVisible();
  await capture('messages-long-client-home');

  await app.open(`/thread/${job.threadId}`);
  await expect(app.getText('Not found.')).toBeVisible();
  await capture('messages-not-found');
});
