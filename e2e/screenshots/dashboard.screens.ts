import { DEMO_LOGINS, expect, scenario } from './scenario';

scenario('dashboard', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.manager);
  await expect(app.getText('My tasks due today')).toBeVisible();
  await capture('dashboard');
});

scenario('dashboard of a new firm', async ({ app, capture, firm }) => {
  await app.signIn(firm.admin);
  await expect(app.getText('No jobs yet')).toBeVisible();
  await capture('dashboard-empty');
});

scenario('more', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('More');
  await expect(app.getText('Firm details')).toBeVisible();
  await capture('more');
});
