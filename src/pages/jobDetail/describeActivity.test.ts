import { describeActivity } from './describeActivity';

const CONTEXT = { today: '2027-03-10', getFullName: (uid) => uid };
const TIME = { uid: 'Sam', date: '2027-03-09', minutes: 90 };

it.each([
  [{ type: 'stepCompleted', stepTitle: 'Prepare', needsReview: false }, 'Sam ticked “Prepare”'],
  [{ type: 'stepCompleted', stepTitle: 'Review', needsReview: true }, 'Sam approved “Review”'],
  [
    { type: 'stepRenamed', stepTitle: 'File', previousTitle: 'Send' },
    'Sam renamed “Send” to “File”',
  ],
  [{ type: 'statusChanged', current: 'inReview' }, 'Sam moved the job to In review'],
  [
    { type: 'statusChanged', previous: 'awaitingClient', current: 'inProgress' },
    'Sam ended the wait, which moved the job to In progress',
  ],
  [
    { type: 'extensionFiled', previous: '2027-04-15', current: '2027-10-15' },
    'Sam filed an extension from Apr 15 to Oct 15',
  ],
  [
    { type: 'reviewerChanged', previous: 'Maya', current: null },
    'Sam removed the reviewer (was Maya)',
  ],
  [
    { type: 'fieldChanged', field: 'budgetMinutes', previous: null, current: 240 },
    'Sam set the time budget to 4h',
  ],
  [{ type: 'timeLogged', ...TIME }, 'Sam logged 1h 30m on Mar 9'],
  [
    { type: 'timeEdited', ...TIME, previousMinutes: 45 },
    'Sam changed a time entry from 45m on Mar 9 to 1h 30m on Mar 9',
  ],
  [
    { type: 'timeDeleted', ...TIME, uid: 'Maya' },
    'Sam deleted Maya’s time entry of 1h 30m on Mar 9',
  ],
])('describes %j', (details, expected) => {
  const entry = { details, actorUid: 'Sam', actorName: 'Sam' };

  expect(describeActivity(entry, CONTEXT).sentence).toBe(expected);
});

it('names the app as the creator of a scheduled job', () => {
  const entry = { details: { type: 'created', bySchedule: true }, actorUid: null, actorName: null };

  expect(describeActivity(entry, CONTEXT).sentence).toBe(
    'Tickbook created the job from its schedule',
  );
});
