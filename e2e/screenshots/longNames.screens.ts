import { fillWithLongNames, LONG_NAMES } from './longNamesFirm';
import { expect, scenario } from './scenario';

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text}`);
}

scenario('long names in jobs', async ({ app, capture, firm }) => {
  const { ownJob, reviewJob } = await fillWithLongNames(firm);
  await app.signIn(firm.admin);
  await expect(app.getText(LONG_NAMES.step)).toBeVisible();
  await capture('long-dashboard');
  await app.openTab('Jobs');
  await expect(app.getText('3 open jobs')).toBeVisible();
  await capture('long-jobs');

  await app.open(`/job/${reviewJob.id}`);
  await expect(app.getButton('Request changes')).toBeVisible();
  await capture('long-job-review');

  await app.open(`/job/${ownJob.id}`);
  await expect(app.getText(LONG_NAMES.step)).toBeVisible();
  await capture('long-job');
  for (const tab of ['Time', 'Notes', 'Activity']) {
    await app.openTab(tab);
    await capture(`long-job-${tab.toLowerCase()}`);
  }
  await app.pressButton(/^Assignee/);
  await capture('long-job-assignee');
  await app.pressButton('Close');
  await app.pressButton('Log time');
  await capture('long-log-time');
  await app.pressButton('Close');
  await app.pressButton('Start timer');
  await app.pressButton('Job actions');
  await capture('long-job-menu');
  await app.pressButton(/^Edit job/);
  await expect(app.getButton('Save job')).toBeVisible();
  await capture('long-job-editor');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getButton('Stop timer')).toBeVisible();
  await capture('long-timer-bar');
});

scenario('long names in clients and messages', async ({ app, capture, firm }) => {
  await fillWithLongNames(firm);
  await app.signIn(firm.admin);
  await app.openTab('Clients');
  await expect(app.getText('1 client')).toBeVisible();
  await capture('long-clients');
  await app.pressButton(matchPrefix(LONG_NAMES.client));
  await expect(app.getText(LONG_NAMES.job)).toBeVisible();
  await capture('long-client');
  await app.pressButton('Back');

  await app.openTab('Messages');
  await expect(app.getText(LONG_NAMES.thread)).toBeVisible();
  await capture('long-messages');
  await app.pressButton(matchPrefix(LONG_NAMES.thread));
  await app.getField('Message the team').fill('Ask @');
  await capture('long-internal-thread');
  await app.pressButton('Back');
  await app.page.getByRole('tablist', { name: 'Threads' }).getByText('Clients').click();
  await app.pressButton(matchPrefix(LONG_NAMES.client));
  await expect(app.getText('I will check.')).toBeVisible();
  await capture('long-client-thread');
  await app.pressButton('Send a request');
  await capture('long-send-request');
});

scenario('long names under More', async ({ app, capture, firm }) => {
  await fillWithLongNames(firm);
  await app.signIn(firm.admin);
  await app.openTab('More');
  await capture('long-more');
  for (const title of ['My time', 'Recurring jobs', 'Open requests', 'Workload', 'Reports']) {
    await app.pressButton(matchPrefix(title));
    await capture(`long-${title.toLowerCase().replace(' ', '-')}`);
    await app.pressButton('Back');
  }

  await app.pressButton('Settings');
  await capture('long-settings');
  await app.pressButton('Back');
  await app.pressButton(/^Templates/);
  await app.getButton(matchPrefix(LONG_NAMES.template)).scrollIntoViewIfNeeded();
  await capture('long-templates');
  await app.pressButton(matchPrefix(LONG_NAMES.template));
  await capture('long-template-editor');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton(/^Team/);
  await capture('long-team');
  await app.pressButton(matchPrefix(LONG_NAMES.preparer));
  await capture('long-team-member');
});

scenario('long names for a client', async ({ app, capture, firm }) => {
  const { portalMember } = await fillWithLongNames(firm);
  await app.signIn(portalMember);
  await expect(app.getButton('Answer')).toBeVisible();
  await capture('long-client-home');
  await app.pressButton('Answer');
  await capture('long-answer');
  await app.pressButton('Close');
  await app.pressButton(matchPrefix(LONG_NAMES.firm));
  await expect(app.getText('I will check.')).toBeVisible();
  await capture('long-firm-thread');
});
