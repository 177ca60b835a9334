import { DEMO_LOGINS, expect, scenario } from './scenario';

scenario('jobs list', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.manager);
  await app.openTab('Jobs');
  await app.pressButton('Mine');
  await expect(app.getText(/assigned to me$/)).toBeVisible();
  await capture('jobs-list');

  await app.pressButton('Filters');
  await capture('jobs-filters');
  await app.pressButton('Status, Any');
  await app.page.getByRole('checkbox', { name: 'In progress' }).click();
  await capture('jobs-status-filter');
  await app.pressButton('Done');
  await app.pressButton('Show jobs');

  await app.pressButton('Bulk actions');
  await capture('jobs-menu');
  await app.pressButton(/^Select jobs/);
  await app.page
    .getByRole('checkbox', { name: /^Redwood Fitness/ })
    .first()
    .click();
  await capture('jobs-selection');
  await app.pressButton('Stop selecting');

  await app.page.getByRole('searchbox').fill('Nobody by this name');
  await expect(app.getText('No matches')).toBeVisible();
  await capture('jobs-no-match');
});
