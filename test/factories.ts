import { randomUUID } from 'node:crypto';

import type { Client, Firm, Job, SignedInMember, Step, TimeEntry } from '../src/api/types';

export const FIRM_ID = '00000000-0000-4000-8000-00000000000f';
export const MEMBER_UID = '00000000-0000-4000-8000-00000000000a';
export const TODAY = '2027-03-10';
export const NOW = `${TODAY}T16:00:00Z`;

export function buildFirm(fields: Partial<Firm> = {}): Firm {
  return {
    id: FIRM_ID,
    name: 'Sample & Co',
    timeZone: 'America/Chicago',
    requireTwoStep: false,
    createdAt: '2026-01-05T15:00:00Z',
    utcOffsetMinutes: -360,
    nextOffsetChange: { at: '2027-03-14T08:00:00Z', utcOffsetMinutes: -300 },
    serverTime: NOW,
    ...fields,
  };
}

/** By default, the admin who is signed in. */
export function buildMember(fields: Partial<SignedInMember> = {}): SignedInMember {
  return {
    uid: MEMBER_UID,
    firmId: FIRM_ID,
    role: 'admin',
    displayName: 'Dan Okafor',
    email: 'dan@example.com',
    clientId: null,
    active: true,
    deleted: false,
    twoStepEnabled: false,
    notifyNewRequest: true,
    notifyRequestDue: true,
    notifyUnreadMessage: true,
    notifyReviewReady: true,
    ...fields,
  };
}

export const ADMIN = buildMember();
export const PREPARER = buildMember({ uid: 'sam', role: 'staff', displayName: 'Sam Patel' });
export const REVIEWER = buildMember({ uid: 'maya', role: 'staff', displayName: 'Maya Chen' });

export function buildStep(fields: Partial<Step> = {}): Step {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    order: 0,
    title: 'Collect documents',
    needsReview: false,
    doneBy: null,
    doneAt: null,
    changeRequestNote: null,
    changeRequestCount: 0,
    ...fields,
  };
}

export function buildJob(fields: Partial<Job> = {}): Job {
  const id = fields.id ?? randomUUID();
  const steps = fields.steps ?? [buildStep(), buildStep({ title: 'Prepare the return' })];
  return {
    id,
    firmId: FIRM_ID,
    clientId: randomUUID(),
    clientName: 'Harbor Light Bakery',
    title: '2026 Business return',
    jobType: 'businessReturn',
    taxYear: 2026,
    taxForm: null,
    quarter: null,
    assigneeUid: MEMBER_UID,
    reviewerUid: null,
    dueDate: '2027-04-15',
    originalDueDate: null,
    budgetMinutes: null,
    loggedMinutes: 0,
    status: 'notStarted',
    overdue: false,
    scheduleId: null,
    threadId: randomUUID(),
    clientThreadId: randomUUID(),
    version: 1,
    createdAt: NOW,
    updatedAt: NOW,
    completedAt: null,
    ...fields,
    steps: steps.map((step, order) => ({ ...step, jobId: id, order })),
  };
}

export function buildClient(fields: Partial<Client> = {}): Client {
  return {
    id: randomUUID(),
    firmId: FIRM_ID,
    name: 'Harbor Light Bakery',
    kind: 'business',
    taxIdLast4: null,
    email: null,
    phone: null,
    fiscalYearEndMonth: 12,
    archived: false,
    version: 1,
    createdAt: NOW,
    threadId: randomUUID(),
    jobCount: 0,
    openJobCount: 0,
    portalState: 'none',
    ...fields,
  };
}

export function buildTimeEntry(fields: Partial<TimeEntry> = {}): TimeEntry {
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    uid: MEMBER_UID,
    date: TODAY,
    minutes: 45,
    note: '',
    createdAt: NOW,
    jobTitle: '2026 Business return',
    clientName: 'Harbor Light Bakery',
    ...fields,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor, totalCount: items.length };
}
