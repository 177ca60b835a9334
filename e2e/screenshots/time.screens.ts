import { openJob } from '../support/jobActions';
import { DEMO_LOGINS, expect, scenario } from './scenario';

scenario('time and the timer', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.manager);
  await app.openTab('More');
  await app.pressButton(/^My time/);
  await app.pressButton('Previous week');
  await expect(app.getText(/that week$/)).toBeVisible();
  await capture('time-my-week');
  await app.pressButton('Log time');
  await capture('time-job-picker');
  await app.page.getByRole('dialog').getByText('Harbor Light Bakery').first().click();
  await expect(app.getText('With this entry')).toBeVisible();
  await capture('time-log');

  await app.open('/');
  await openJob(app, 'Copper Kettle Café');
  await app.page.getByRole('tab', { name: 'Time' }).click();
  await app.pressButton('Start timer');
  await capture('time-job-tab');
  await app.pressButton('Back');
  await app.openTab('Dashboard');
  await capture('time-timer-bar');
  await app.pressButton('Stop timer');
  await capture('time-timer-sheet');
});

scenario('timer of a deleted job', async ({ app, capture, firm }) => {
  const client = await firm.createClient({ name: 'Ada Lindqvist' });
  const job = await firm.createJob({ clientId: client.id });
  await app.signIn(firm.admin);
  await openJob(app, client.name);
  await app.pressButton('Start timer');
  await app.pressButton('Back');
  await firm.admin.api.delete(`/jobs/${job.id}`);
  await app.pressButton('Stop timer');
  await expect(app.getText(/^This job was deleted/)).toBeVisible();
  await capture('time-timer-job-deleted');
});

scenario('reports and workload', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('More');
  await app.pressButton(/^Reports/);
  await expect(app.getText('Total')).toBeVisible();
  await capture('reports');
  await app.getText('Total').scrollIntoViewIfNeeded();
  await capture('reports-hours');
  await app.pressButton('Back');
  await app.pressButton(/^Workload/);
  await expect(app.getText(/open jobs$/)).toBeVisible();
  await capture('reports-workload');
});

scenario('empty time and reports', async ({ app, capture, firm }) => {
  await app.signIn(firm.admin);
  await app.openTab('More');
  await app.pressButton(/^My time/);
  await expect(app.getText('No time logged')).toBeVisible();
  await capture('time-my-week-empty');
  await app.pressButton('Back');
  await app.pressButton(/^Reports/);
  await expect(app.getText('Nothing is overdue.')).toBeVisible();
  await capture('reports-empty');
});
