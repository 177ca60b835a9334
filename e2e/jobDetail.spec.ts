import { expectStatus, getStep } from './support/jobActions';
import { expect, test } from './support/test';

test('a job goes through two rounds of review to completion', async ({ app, secondApp, firm }) => {
  const [preparer, reviewer] = await Promise.all([
    firm.addMember('Sam Patel'),
    firm.addMember('Maya Chen'),
  ]);
  const job = await firm.createJob({ assigneeUid: preparer.uid, reviewerUid: reviewer.uid });
  const [preparerApp, reviewerApp] = [app, secondApp];
  await Promise.all([preparerApp.signIn(preparer), reviewerApp.signIn(reviewer)]);
  await Promise.all([preparerApp.open(`/job/${job.id}`), reviewerApp.open(`/job/${job.id}`)]);

  await getStep(preparerApp, 'Collect documents').click();
  await getStep(preparerApp, 'Prepare return').click();
  await expectStatus(preparerApp, 'In review');
  await expect(getStep(preparerApp, 'Review return')).toBeDisabled();

  await reviewerApp.pressButton('Request changes');
  await reviewerApp.getField('What needs to change').fill('Cost basis is missing.');
  await reviewerApp.pressButton('Send back');

  await expect(preparerApp.getText('Cost basis is missing.')).toBeVisible();
  await getStep(preparerApp, 'Prepare return').click();

  await expect(reviewerApp.getText('Second round')).toBeVisible();
  await reviewerApp.pressButton('Approve');

  await expectStatus(preparerApp, 'Complete');
  await preparerApp.openTab('Activity');
  await expect(preparerApp.getText('Maya Chen approved “Review return”')).toBeVisible();
  await expect(preparerApp.getText('“Cost basis is missing.”')).toBeVisible();
});

test('a step added and ticked offline reaches the server', async ({ app, firm }) => {
  const job = await firm.createJob();
  await app.signIn(firm.admin);
  await app.open(`/job/${job.id}`);
  await expectStatus(app, 'Not started');
  await app.goOffline();

  await app.pressButton('Edit steps');
  await app.pressButton('Add step');
  await app.page.keyboard.type('Send the invoice');
  await app.pressButton('Save steps');
  await getStep(app, 'Send the invoice').click();
  await app.goOnline();

  await expect
    .poll(async () => (await firm.admin.api.get(`/jobs/${job.id}`)).steps.at(-1))
    .toMatchObject({ title: 'Send the invoice', doneBy: firm.admin.uid });
});

test('a job awaits the client until its request is answered', async ({ app, firm }) => {
  const job = await firm.createJob();
  await app.signIn(firm.admin);
  await app.open(`/job/${job.id}`);

  await app.pressButton('Status: Not started');
  await app.page.getByRole('radio', { name: /^Awaiting client/ }).click();
  await app.getField('Question').fill('Where is the W-2?');
  await app.pressButton('Send request');
  await expectStatus(app, 'Awaiting client');
  await expect(app.getText('Request sent')).toBeVisible();

  const { items } = await firm.admin.api.get('/requests');
  await firm.admin.api.post(`/requests/${items[0].id}/answer`, { answer: 'In the mail.' });

  await expectStatus(app, 'In progress');
});
