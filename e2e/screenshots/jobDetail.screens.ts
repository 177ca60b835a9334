import type { Schemas, TestFirm, TestMember } from '../support/TestFirm';
import { expect, getDateFromToday, scenario } from './scenario';

type Job = Schemas['JobRead'];

const STEPS = [
  { title: 'Collect tax documents' },
  { title: 'Enter income and deductions' },
  { title: 'Prepare return' },
  { title: 'Review return', needsReview: true },
  { title: 'Get Form 8879 signed' },
  { title: 'E-file and confirm acceptance' },
];

async function completeSteps(member: TestMember, job: Job, stepCount: number): Promise<void> {
  for (const step of job.steps.slice(0, stepCount)) {
    await member.api.patch(`/jobs/${job.id}/steps/${step.id}`, { done: true });
  }
}

function createReturn(firm: TestFirm, fields: Record<string, unknown>): Promise<Job> {
  return firm.createJob({ steps: STEPS, taxForm: '1040', budgetMinutes: 240, ...fields });
}

scenario('job detail for the assignee', async ({ app, firm, capture }) => {
  const { admin } = firm;
  const reviewer = await firm.addMember('Maya Chen');
  const job = await createReturn(firm, { reviewerUid: reviewer.uid, dueDate: getDateFromToday(5) });
  await completeSteps(admin, job, 2);
  await admin.api.post(`/jobs/${job.id}/time-entries`, { minutes: 130, note: 'Schedule D' });
  await reviewer.api.post(`/jobs/${job.id}/notes`, { body: 'She sold the rental in June.' });
  await admin.api.post(`/jobs/${job.id}/notes`, {
    body: 'Called the broker. A corrected 1099-B is coming this week.',
  });
  await app.signIn(admin);
  await app.open(`/job/${job.id}`);
  await expect(app.getText('Only Maya can approve')).toBeVisible();
  await capture('job-detail');

  for (const tab of ['Time', 'Notes', 'Activity']) {
    await app.openTab(tab);
    await capture(`job-detail-${tab.toLowerCase()}`);
  }

  await app.openTab('Steps');
  await app.pressButton('Status: In progress');
  await capture('job-detail-status');
  await app.page.getByRole('radio', { name: /^Complete/ }).click();
  await capture('job-detail-remaining-steps');
  await app.pressButton('Cancel');

  await app.pressButton('Job actions');
  await capture('job-detail-menu');
  await app.pressButton('Delete job');
  await capture('job-detail-delete');
  await app.pressButton('Keep job');

  await app.pressButton('Edit steps');
  await expect(app.getButton('Save steps')).toBeVisible();
  await capture('job-detail-edit-steps');
});

scenario('job detail for the reviewer', async ({ app, firm, capture }) => {
  const preparer = await firm.addMember('Sam Patel');
  const job = await createReturn(firm, { assigneeUid: preparer.uid });
  await completeSteps(preparer, job, 3);
  await preparer.api.post(`/jobs/${job.id}/time-entries`, { minutes: 190 });
  await firm.admin.api.post(`/jobs/${job.id}/change-requests`, {
    note: 'Cost basis is missing on two 1099-B sales.',
  });
  await completeSteps(preparer, job, 3);
  await app.signIn(firm.admin);
  await app.open(`/job/${job.id}`);
  await expect(app.getText('Second round')).toBeVisible();
  await capture('job-detail-review');

  await app.pressButton('Request changes');
  await capture('job-detail-request-changes');
});

scenario('job detail of a closed job', async ({ app, firm, capture }) => {
  const job = await createReturn(firm, {});
  await completeSteps(firm.admin, job, STEPS.length);
  await firm.admin.api.post(`/jobs/${job.id}/time-entries`, { minutes: 190 });
  await app.signIn(firm.admin);
  await app.open(`/job/${job.id}`);
  await expect(app.getText('All done')).toBeVisible();
  await capture('job-detail-complete');

  await app.pressButton('Job actions');
  await app.pressButton('Reopen job');
  await expect(app.getText('Reopen this job?')).toBeVisible();
  await capture('job-detail-reopen');

  await app.pressButton('Cancel');
  await firm.admin.api.patch(`/jobs/${job.id}`, { status: 'cancelled' });
  await expect(app.getButton('Status: Cancelled')).toBeVisible();
  await capture('job-detail-cancelled');
});

scenario('job detail in other states', async ({ app, firm, capture }) => {
  const client = await firm.createClient({
    name: 'Northside Physical Therapy and Sports Medicine Partners, LLP',
  });
  const job = await createReturn(firm, {
    clientId: client.id,
    dueDate: getDateFromToday(-3),
    steps: STEPS.slice(0, 2),
  });
  await firm.admin.api.post(`/jobs/${job.id}/time-entries`, { minutes: 285 });
  await firm.admin.api.post('/requests', {
    threadId: client.threadId,
    jobId: job.id,
    question: 'Could you send the December bank statement?',
    setAwaitingClient: true,
  });
  await app.signIn(firm.admin);
  await app.open(`/job/${job.id}`);
  await expect(app.getText('Waiting for the client')).toBeVisible();
  await capture('job-detail-awaiting');

  await app.goOffline();
  await app.page.getByRole('checkbox', { name: 'Collect tax documents' }).click();
  await expect(app.getText('Pending')).toHaveCount(2);
  await capture('job-detail-offline');

  await app.goOnline();
  await expect(app.getText('Pending')).toHaveCount(0);
  await firm.admin.api.delete(`/jobs/${job.id}`);
  await expect(app.getText('Not found.')).toBeVisible();
  await capture('job-detail-not-found');
});
