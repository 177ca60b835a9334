import { openJob, tickSteps } from '../support/jobActions';
import { expect, scenario } from './scenario';

scenario('offline and not saved', async ({ app, firm, capture }) => {
  const job = await firm.createJob();
  await app.signIn(firm.admin);
  await openJob(app, 'Elena Vasquez');

  await app.goOffline();
  await tickSteps(app, ['Collect documents', 'Prepare return']);
  await expect(app.getText('2 changes waiting to send')).toBeVisible();
  await capture('offline-job');

  await firm.admin.api.patch(`/jobs/${job.id}`, { status: 'cancelled' });
  await app.goOnline();
  await expect(app.getButton('2 changes not saved')).toBeVisible();
  await capture('offline-not-saved-beside-job');

  await app.pressButton('2 changes not saved');
  await expect(app.getText('2 changes to retry or discard')).toBeVisible();
  await capture('offline-not-saved-list');

  await app.getButton('Discard').first().click();
  await expect(app.getText('Discard this change?')).toBeVisible();
  await capture('offline-discard');
});

scenario('offline client whose jobs were never loaded', async ({ app, firm, capture }) => {
  const job = await firm.createJob();
  await firm.admin.api.patch(`/jobs/${job.id}`, { status: 'cancelled' });
  await firm.createJob({ clientId: (await firm.createClient({ name: 'Ada Lindqvist' })).id });
  await app.signIn(firm.admin);
  await app.openTab('Clients');
  await expect(app.getButton(/^Elena Vasquez/)).toBeVisible();

  await app.goOffline();
  await app.pressButton(/^Elena Vasquez/);
  await app.getText('1 job').scrollIntoViewIfNeeded();
  await capture('offline-client');
});
