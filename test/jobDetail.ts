import { screen } from '@testing-library/react-native';

import type { Job } from '../src/api/types';
import { predictJob, toActor, type JobAction } from '../src/domain/jobRules';
import { JobDetailScreen } from '../src/pages/jobDetail/JobDetailScreen';
import { ADMIN, buildJob, buildPage, buildStep, NOW, PREPARER, REVIEWER } from './factories';
import { createFakeServer } from './fakeServer';
import { renderScreen } from './render';

const STEP_TITLES = ['Collect documents', 'Prepare return', 'Review return'];

/** A job of two ordinary steps and a review step, of which the first `doneCount` are done. */
export function buildReviewedJob(doneCount: number, fields: Partial<Job> = {}) {
  return buildJob({
    assigneeUid: PREPARER.uid,
    reviewerUid: REVIEWER.uid,
    status: (['notStarted', 'inProgress', 'inReview', 'complete'] as const)[doneCount],
    completedAt: doneCount === 3 ? NOW : null,
    steps: STEP_TITLES.map((title, index) =>
      buildStep({
        title,
        needsReview: index === 2,
        ...(index < doneCount && {
          doneBy: index === 2 ? REVIEWER.uid : PREPARER.uid,
          doneAt: NOW,
        }),
      }),
    ),
    ...fields,
  });
}

/** A server that holds one job and applies `member`'s writes to it. */
export function createJobServer(initialJob: Job, member = PREPARER) {
  const server = createFakeServer();
  const actor = toActor(member);
  let job = initialJob;
  const save = (changes: Partial<Job>) => (job = { ...job, ...changes, version: job.version + 1 });
  const apply = (action: JobAction) => save(predictJob(job, action, actor, NOW));

  server.on('GET /members', () => buildPage([ADMIN, REVIEWER, PREPARER]));
  server.on('GET /requests', () => buildPage([]));
  server.on('GET /jobs/:id', () => job);
  server.on('GET /jobs/:id/notes', () => buildPage([]));
  server.on('PATCH /jobs/:id', ({ body }) =>
    body.status ? apply({ type: 'setStatus', ...body }) : save(body),
  );
  server.on('PATCH /jobs/:id/steps/:stepId', ({ params: { stepId }, body }) =>
    apply({ type: 'setStepDone', stepId, ...body }),
  );
  server.on('POST /jobs/:id/change-requests', ({ body }) =>
    apply({ type: 'requestChanges', ...body }),
  );
  server.on('POST /jobs/:id/step-edits', ({ body }) => apply({ type: 'editSteps', ...body }));
  return server;
}

export async function renderJobDetail(
  job: Job,
  member = PREPARER,
  server = createJobServer(job, member),
) {
  return {
    ...(await renderScreen(JobDetailScreen, { server, member, params: { jobId: job.id } })),
    server,
  };
}

export function findStatus(label: string) {
  return screen.findByRole('button', { name: `Status: ${label}` });
}
