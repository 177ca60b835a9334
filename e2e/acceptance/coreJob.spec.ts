/** A job from a starter template to completion. */
import {
  createJobInEditor,
  expectStatus,
  getStep,
  logTime,
  tickSteps,
} from '../support/jobActions';
import { expect, getDateFromToday, type Schemas, test } from '../support/test';

const ENGAGEMENTS = [
  {
    templateName: 'Individual return (1040)',
    client: { name: 'Elena Vasquez', kind: 'individual' },
    dueDate: undefined,
  },
  {
    templateName: 'Monthly close',
    client: { name: 'Harbor Light Bakery', kind: 'business' },
    dueDate: getDateFromToday(10),
  },
];

for (const { templateName, client, dueDate } of ENGAGEMENTS) {
  test(`${templateName} is prepared, reviewed by a second member and completed`, async ({
    app: preparerApp,
    secondApp: reviewerApp,
    firm,
  }) => {
    const [preparer, reviewer] = await Promise.all([
      firm.addMember('Sam Patel'),
      firm.addMember('Maya Chen'),
      firm.createClient(client),
    ]);
    const templates = await firm.admin.api.get<{ items: Schemas['TemplateRead'][] }>('/templates');
    const { steps } = templates.items.find(({ name }) => name === templateName)!;
    const titles = steps.map(({ title }) => title);
    const reviewIndex = steps.findIndex(({ needsReview }) => needsReview);
    await Promise.all([preparerApp.signIn(preparer), reviewerApp.signIn(reviewer)]);

    await createJobInEditor(preparerApp, {
      clientName: client.name,
      templateName,
      assigneeName: preparer.displayName,
      reviewerName: reviewer.displayName,
      dueDate,
    });
    await tickSteps(preparerApp, titles.slice(0, reviewIndex));
    await logTime(preparerApp, '1h 30m');
    await expectStatus(preparerApp, 'In review');

    await expect(reviewerApp.getText('Waiting for my review')).toBeVisible();
    await reviewerApp.pressButton(new RegExp(`^${client.name}.*from Sam`));
    await reviewerApp.pressButton('Approve');

    await expect(getStep(preparerApp, titles[reviewIndex]!)).toBeChecked();
    await tickSteps(preparerApp, titles.slice(reviewIndex + 1));
    await expectStatus(reviewerApp, 'Complete');
    expect(await firm.admin.api.get('/jobs')).toMatchObject({
      items: [{ status: 'complete', loggedMinutes: 90 }],
    });
  });
}

test('a job is run offline from creation to completion, across a relaunch', async ({
  app,
  firm,
}) => {
  const [client, template] = await Promise.all([firm.createClient(), firm.createTemplate()]);
  await app.signIn(firm.admin);
  await expect(app.getText('No jobs yet')).toBeVisible();
  await app.waitForRequests();
  await app.goOffline();

  await createJobInEditor(app, {
    clientName: client.name,
    templateName: template.name,
    assigneeName: firm.admin.displayName,
    reviewerName: firm.admin.displayName,
    dueDate: getDateFromToday(10),
  });
  await tickSteps(app, ['Collect documents']);
  await logTime(app, '45');
  await tickSteps(app, ['Prepare return']);
  await expectStatus(app, 'In review');
  await app.pressButton('Approve');
  await expectStatus(app, 'Complete');

  await app.page.context().setOffline(false);
  await app.page.reload();
  await expectStatus(app, 'Complete');
  await expect(app.getText('Offline')).toBeVisible();
  expect(await firm.admin.api.get('/jobs')).toMatchObject({ items: [] });
  await app.goOnline();

  await expect
    .poll(() => firm.admin.api.get('/jobs'), { timeout: 60_000 })
    .toMatchObject({ items: [{ status: 'complete', loggedMinutes: 45 }] });
  await expect(app.getText(/^(Offline|Pending|Not saved)$/)).toHaveCount(0);
});
