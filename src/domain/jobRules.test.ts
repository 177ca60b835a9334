import table from '../../server/tests/jobs/rule_cases.json';
import { findRefusal, isBackFromReview, predictJob } from './jobRules';
import { buildOpenStep, buildStepEdits } from './stepEdits';

const NOW = '2027-03-10T15:00:00Z';
const EARLIER = '2027-03-01T15:00:00Z';
const REVIEWER = { uid: 'reviewer', isAdmin: false };

function parseJob(notation) {
  const [status, letters] = notation.split(' ');
  const steps = [...letters].map((letter, index) => ({
    ...buildOpenStep(
      'job',
      { id: String(index + 1), title: `Step ${index + 1}`, needsReview: 'rR'.includes(letter) },
      index,
    ),
    ...('xR'.includes(letter) && { doneBy: 'preparer', doneAt: EARLIER }),
  }));
  const completedAt = status === 'complete' ? EARLIER : null;
  return { id: 'job', status, reviewerUid: 'reviewer', steps, completedAt, updatedAt: EARLIER };
}

function formatJob({ status, steps }) {
  const letters = steps.map((step) => (step.needsReview ? 'rR' : 'ox')[step.doneAt ? 1 : 0]);
  return `${status} ${letters.join('')}`;
}

it.each(table.cases)('$name', ({ job: notation, actor: uid, action, expected }) => {
  const job = parseJob(notation);
  const actor = { uid, isAdmin: uid === 'admin' };

  const prediction = predictJob(job, action, actor, NOW);

  expect(findRefusal(job, action, actor) ?? formatJob(prediction)).toBe(expected);
  expect(prediction.completedAt !== null).toBe(prediction.status === 'complete');
});

it('returns the same job for a refused action', () => {
  const job = parseJob('inProgress xor');

  expect(predictJob(job, { type: 'setStatus', status: 'complete' }, REVIEWER, NOW)).toBe(job);
});

describe('change request note', () => {
  const request = { type: 'requestChanges', note: 'Check the basis' };
  const approval = { type: 'setStepDone', stepId: '2', done: true, completeEarlierSteps: true };

  function predictReviewStep(...actions) {
    const applyAction = (job, action) => predictJob(job, action, REVIEWER, NOW);
    return actions.reduce(applyAction, parseJob('inReview xr')).steps[1];
  }

  it('is set on the review step', () => {
    expect(predictReviewStep(request)).toMatchObject({
      changeRequestNote: 'Check the basis',
      changeRequestCount: 1,
    });
  });

  it('applies again when the approval is withdrawn', () => {
    const step = predictReviewStep(request, approval, { ...approval, done: false });

    expect(step).toMatchObject({ doneAt: null, changeRequestNote: 'Check the basis' });
  });

  it('is dropped when an earlier step clears the approval', () => {
    const step = predictReviewStep(request, approval, { ...approval, stepId: '1', done: false });

    expect(step).toMatchObject({ doneAt: null, changeRequestNote: null });
  });
});

describe('buildStepEdits', () => {
  const job = parseJob('inProgress oxoo');
  const [first, second, third, fourth] = job.steps;

  it('builds no edit for unchanged steps', () => {
    expect(buildStepEdits(job.steps, job.steps)).toEqual([]);
  });

  it('builds one move for a step dragged to the end', () => {
    expect(buildStepEdits(job.steps, [second, third, fourth, first])).toEqual([
      { type: 'move', stepId: '1', afterStepId: '4' },
    ]);
  });

  it('never moves a done step', () => {
    const edits = buildStepEdits(job.steps, [first, third, fourth, second]);

    expect(edits.map(({ stepId }) => stepId)).toEqual(['3', '4']);
  });

  it('builds edits that produce the drafts', () => {
    const added = { id: '9', title: 'Call the client', needsReview: false };
    const drafts = [fourth, added, second, { ...first, title: 'Renamed', needsReview: true }];
    const edits = buildStepEdits(job.steps, drafts);

    const { steps } = predictJob(job, { type: 'editSteps', edits }, REVIEWER, NOW);

    expect(steps).toMatchObject(
      drafts.map(({ id, title, needsReview }) => ({ id, title, needsReview })),
    );
  });
});

it('is back from review although a later step was done before the approval', () => {
  const job = parseJob('inProgress xRox');
  job.steps[1].doneAt = NOW;

  expect(isBackFromReview(job)).toBe(true);
});

it('is not back from review when a later step was done with the approval', () => {
  expect(isBackFromReview(parseJob('inProgress xRxo'))).toBe(false);
});
