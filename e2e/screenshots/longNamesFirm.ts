import { createEmailAddress, getDateFromToday } from '../support/test';
import type { Schemas, TestFirm, TestMember } from '../support/TestFirm';

export const LONG_NAMES = {
  firm: 'Vandenberghe, Oyelaran-Whitfield & Konstantinopoulos CPAs, PLLC',
  admin: 'Bartholomew-Alexander Vandenberghe-Oyelaran',
  preparer: 'Maximiliana Featherstonehaugh-Cholmondeley',
  portalMember: 'Wilhelmina Konstantinopoulos-Fairweather',
  client: 'Greater Lakeshore Veterinary Hospital and Boarding Group LLC',
  clientEmail: 'accounts.payable.department@greater-lakeshore-veterinary.example.com',
  job: 'Amended federal and state returns after the audit adjustment',
  template: 'Multi-state partnership return with composite filings and K-3s',
  step: 'Reconcile the intercompany accounts with the prior-year workpapers',
  reviewStep: 'Partner review of the apportionment schedules and disclosures',
  thread: 'Planning for the September extension deadline and staffing gaps',
};

interface LongNamesFirm {
  portalMember: TestMember;
  /** Assigned to the admin, in progress and due today. */
  ownJob: Schemas['JobRead'];
  /** Assigned to the preparer, overdue and waiting for the admin's review. */
  reviewJob: Schemas['JobRead'];
}

/** Gives `firm` and one of each of its records a name from `LONG_NAMES`. */
export async function fillWithLongNames(firm: TestFirm): Promise<LongNamesFirm> {
  const { api, uid } = firm.admin;
  await api.patch('/firm', { name: LONG_NAMES.firm });
  await api.patch('/me', { displayName: LONG_NAMES.admin });
  const inviteEmail = `seasonal.preparer.for.the.spring.${createEmailAddress()}`;
  await api.post('/invites', { email: inviteEmail, role: 'staff' });
  const preparer = await firm.addMember(LONG_NAMES.preparer);
  const client = await firm.createClient({
    name: LONG_NAMES.client,
    kind: 'business',
    email: LONG_NAMES.clientEmail,
    phone: '(555) 010-0142 extension 2207',
    taxIdLast4: '4821',
  });
  const portalMember = await firm.addMember(LONG_NAMES.portalMember, client.id);
  const template = await firm.createTemplate({
    name: LONG_NAMES.template,
    jobType: 'businessReturn',
    budgetMinutes: 2400,
    steps: [{ title: LONG_NAMES.step }, { title: LONG_NAMES.reviewStep, needsReview: true }],
  });
  const jobFields = { clientId: client.id, templateId: template.id, jobType: 'businessReturn' };

  const ownJob = await firm.createJob({
    ...jobFields,
    title: LONG_NAMES.job,
    reviewerUid: preparer.uid,
    dueDate: getDateFromToday(0),
  });
  await api.post(`/jobs/${ownJob.id}/time-entries`, { minutes: 755, note: LONG_NAMES.step });
  await preparer.api.post(`/jobs/${ownJob.id}/time-entries`, { minutes: 95 });
  await preparer.api.post(`/jobs/${ownJob.id}/notes`, {
    body: `Write to ${LONG_NAMES.clientEmail}.`,
  });
  await preparer.api.post(`/threads/${ownJob.threadId}/messages`, { body: LONG_NAMES.step });
  await api.post('/requests', {
    threadId: client.threadId,
    jobId: ownJob.id,
    question: 'Is the general ledger that you sent in December the final one?',
    dueDate: getDateFromToday(3),
  });
  await portalMember.api.post(`/threads/${client.threadId}/messages`, { body: 'I will check.' });

  const reviewJob = await firm.createJob({
    ...jobFields,
    title: LONG_NAMES.template,
    assigneeUid: preparer.uid,
    dueDate: getDateFromToday(-400),
  });
  await preparer.api.patch(`/jobs/${reviewJob.id}/steps/${reviewJob.steps[0]?.id}`, { done: true });

  await api.post('/schedules', {
    ...jobFields,
    jobType: 'bookkeeping',
    name: 'Consolidated monthly close for the hospital and the kennels',
    frequency: 'monthly',
    taxYear: Number(getDateFromToday(20).slice(0, 4)),
    assigneeUid: preparer.uid,
    reviewerUid: uid,
    dueDate: getDateFromToday(20),
  });
  const thread = await preparer.api.post<Schemas['ThreadRead']>('/threads', {
    title: LONG_NAMES.thread,
    memberUids: [uid],
  });
  await preparer.api.post(`/threads/${thread.id}/messages`, { body: 'Who can cover Saturday?' });
  return { portalMember, ownJob, reviewJob };
}
