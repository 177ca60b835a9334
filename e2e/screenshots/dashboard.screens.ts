import { DEMO_LOGINS, expect, getDateFromToday, scenario } from './scenario';

const DASHBOARD_URL = /\/dashboard\?scope=/;

scenario('dashboard', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.manager);
  await expect(app.getText('My tasks due today')).toBeVisible();
  await capture('dashboard');

  await app.goOffline();
  await expect(app.getText('Offline')).toBeVisible();
  await capture('dashboard-offline');
});

scenario('a day of the week chart', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.manager);
  await app.pressButton(/ jobs? due$/);
  // A narrow phone shows the list of days, and a wider one the day's jobs.
  await capture('dashboard-day');
});

scenario('dashboard of a new firm', async ({ app, capture, firm }) => {
  await app.page.route(DASHBOARD_URL, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.signIn(firm.admin);
  await expect(app.getButton('Retry')).toBeVisible();
  await capture('dashboard-error');

  await app.page.unroute(DASHBOARD_URL);
  await app.pressButton('Retry');
  await expect(app.getText('No jobs yet')).toBeVisible();
  await capture('dashboard-empty');

  await app.openTab('Jobs');
  await expect(app.getText('No open jobs')).toBeVisible();
  await capture('jobs-empty');
});

scenario('work sent back', async ({ app, capture, firm }) => {
  const preparer = await firm.addMember('Sam Patel');
  const job = await firm.createJob({ assigneeUid: preparer.uid });
  for (const step of job.steps.filter(({ needsReview }) => !needsReview)) {
    await preparer.api.patch(`/jobs/${job.id}/steps/${step.id}`, { done: true });
  }
  await firm.admin.api.post(`/jobs/${job.id}/change-requests`, {
    note: 'Cost basis is missing on two 1099-B sales.',
  });
  await app.signIn(preparer);
  await expect(app.getText(/^Back from review/)).toBeVisible();
  await app.page.getByText(/^Back from review/).evaluate((heading) => heading.scrollIntoView());
  await capture('dashboard-sent-back');
});

scenario('more', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('More');
  await expect(app.getText('Firm details')).toBeVisible();
  await capture('more');
});

scenario('long names', async ({ app, capture, firm }) => {
  const client = await firm.createClient({
    name: 'Featherstonehaugh-Montgomery Family Limited Partnership No. 2',
  });
  const title = 'Amended federal and state returns after the audit adjustment';
  await firm.createJob({ clientId: client.id, title, dueDate: getDateFromToday(0) });
  await firm.createJob({ clientId: client.id, dueDate: getDateFromToday(-400) });
  await app.signIn(firm.admin);
  await expect(app.getText('Collect documents')).toBeVisible();
  await app.page.getByRole('checkbox').click();
  await expect(app.getButton('Undo')).toBeVisible();
  await capture('dashboard-long-names');
  await app.openTab('Jobs');
  await expect(app.getText('2 open jobs')).toBeVisible();
  await capture('jobs-long-names');
});
