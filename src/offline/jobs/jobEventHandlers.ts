import { JOB_DEPENDENT_TAGS } from '../../services/base';
import { longListsOutdated, refetchRequested } from '../refetch';
import { saveResponse } from '../responseCache';
import type { SocketEventHandlers } from '../socketEventHandlers';
import { jobSelectors } from './jobSelectors';
import { getJobChangeTags, getStepProgressTags, isStepProgressOnly } from './jobTags';

export const jobEventHandlers: SocketEventHandlers = {
  'job.updated': (jobs) => (dispatch, getState) => {
    const { known } = jobSelectors.selectOverlay(getState());
    for (const job of jobs) {
      // A client's view of a job has no version, so it is only refetched.
      if (!('version' in job)) {
        dispatch(refetchRequested(['Job']));
        continue;
      }
      const knownJob = known.get(job.id)?.item;
      if (knownJob && job.version <= knownJob.version) continue;
      if (knownJob) dispatch(saveResponse('getJob', job.id, job));
      if (isStepProgressOnly(knownJob, job)) {
        dispatch(refetchRequested(getStepProgressTags(job)));
        continue;
      }
      dispatch(refetchRequested(getJobChangeTags(job)));
      dispatch(longListsOutdated());
    }
  },
  'job.deleted': (jobs) => (dispatch) => {
    jobs.forEach(({ id }) => dispatch(saveResponse('getJob', id, null)));
    dispatch(refetchRequested([...JOB_DEPENDENT_TAGS, 'Thread']));
  },
  'jobs.changed': () => (dispatch) => void dispatch(refetchRequested(JOB_DEPENDENT_TAGS)),
};
