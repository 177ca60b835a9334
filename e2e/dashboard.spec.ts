import { expect, getDateFromToday, test } from './support/test';

test('a task ticked on the Dashboard gives way to the next step', async ({ app, firm, page }) => {
  const job = await firm.createJob({ dueDate: getDateFromToday(0) });
  await app.signIn(firm.admin);

  await page.getByRole('checkbox', { name: 'Collect documents' }).click();

  await expect(page.getByRole('checkbox', { name: 'Prepare return' })).toBeVisible();
  await expect
    .poll(() => firm.admin.api.get(`/jobs/${job.id}`))
    .toMatchObject({ status: 'inProgress' });
});

test('a bulk action on a count’s list skips the deselected job', async ({ app, firm, page }) => {
  const [includedJob, excludedJob] = await Promise.all([
    firm.createJob({ title: 'Included return', dueDate: getDateFromToday(-1) }),
    firm.createJob({ title: 'Excluded return', dueDate: getDateFromToday(-1) }),
  ]);
  const colleague = await firm.addMember('Sam Patel');
  await app.signIn(firm.admin);
  await app.pressButton('Overdue, 2');
  await app.pressButton('Bulk actions');
  await app.pressButton(/^Select jobs/);
  await app.pressButton('Select all 2');

  await page.getByRole('checkbox', { name: /Excluded return/ }).click();
  await app.pressButton('Actions');
  await app.pressButton('Reassign');
  await app.pressButton(/^Sam Patel/);
  await app.pressButton('Reassign 1 job');

  await expect
    .poll(() => firm.admin.api.get(`/jobs/${includedJob.id}`))
    .toMatchObject({ assigneeUid: colleague.uid });
  expect(await firm.admin.api.get(`/jobs/${excludedJob.id}`)).toMatchObject({
    assigneeUid: firm.admin.uid,
  });
});

test('a count opens a list of the same length', async ({ app, firm }) => {
  await Promise.all(
    [-1, 0, 7, 8].map((offset) => firm.createJob({ dueDate: getDateFromToday(offset) })),
  );
  await app.signIn(firm.admin);

  await app.pressButton('Due in 7 days, 2');

  await expect(app.getButton(/^Elena Vasquez, /)).toHaveCount(2);
});
