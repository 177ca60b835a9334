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

test('a count opens a list of the same length', async ({ app, firm }) => {
  await Promise.all(
    [-1, 0, 7, 8].map((offset) => firm.createJob({ dueDate: getDateFromToday(offset) })),
  );
  await app.signIn(firm.admin);

  await app.pressButton('Due in 7 days, 2');

  await expect(app.getButton(/^Elena Vasquez, /)).toHaveCount(2);
});
