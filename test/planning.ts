import type { Schedule } from '../src/services/schedules';
import type { Template } from '../src/services/templates';
import { ADMIN, buildClient, buildPage, FIRM_ID, PREPARER, REVIEWER } from './factories';
import { createFakeServer } from './fakeServer';

export const individual = buildClient({ name: 'Elena Vasquez', kind: 'individual' });
export const business = buildClient({ fiscalYearEndMonth: 6 });

export const STEPS = [
  { title: 'Prepare', needsReview: false },
  { title: 'Review', needsReview: true },
];

function buildTemplate(
  name: string,
  jobType: Template['jobType'],
  taxForm: Template['taxForm'],
): Template {
  return { id: name, firmId: FIRM_ID, name, jobType, taxForm, budgetMinutes: 240, steps: STEPS };
}

export function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  return {
    id: 'schedule',
    clientId: business.id,
    clientName: business.name,
    name: 'bookkeeping',
    jobType: 'bookkeeping',
    taxForm: null,
    steps: STEPS,
    budgetMinutes: 180,
    assigneeUid: PREPARER.uid,
    reviewerUid: REVIEWER.uid,
    frequency: 'monthly',
    leadDays: 21,
    state: 'active',
    nextPeriods: [
      { title: 'March 2027 bookkeeping', taxYear: 2027, dueDate: '2027-04-20', hasJob: false },
    ],
    ...fields,
  };
}

/** A server with templates, staff and clients. Every deadline is April 15 after the tax year. */
export function createPlanningServer() {
  const server = createFakeServer();
  server.on('GET /templates', () =>
    buildPage([
      buildTemplate('Form 1040 return', 'individualReturn', '1040'),
      buildTemplate('Partnership', 'businessReturn', '1065'),
      buildTemplate('S corporation', 'businessReturn', '1120-S'),
      buildTemplate('Monthly close', 'bookkeeping', null),
      buildTemplate('Quarterly payroll', 'payroll', '941'),
    ]),
  );
  server.on('GET /members', () => buildPage([ADMIN, PREPARER, REVIEWER]));
  server.on('GET /clients', () => buildPage([individual, business]));
  server.on('GET /clients/:id', ({ params }) =>
    params.id === business.id ? business : individual,
  );
  server.on('GET /deadlines', ({ query }) => ({
    dueDate: `${query.taxYear + 1}-04-15`,
    extendedDueDate: `${query.taxYear + 1}-10-15`,
  }));
  server.on('POST /schedules/preview', () => ({
    dueDates: [],
    periods: buildSchedule().nextPeriods,
  }));
  return server;
}
