import type { Job, Schemas, TimeEntry } from '../../api/types';
import { formatDate } from '../../domain/calendarDate';
import { formatDuration } from '../../domain/duration';
import type { AppThunk } from '../../redux/hooks';
import { defineJobWrite, describeJob, storeJob } from '../jobs/defineJobWrite';
import type { WriteDefinition } from '../writeDefinition';
import { storeTimeEntry } from './timeEntryCache';

type TimeEntryResult = Schemas['TimeEntryResult'];

/**
 * Filled in when the write is queued. Adding the minutes at display time would count them twice
 * once a refetch includes a write whose response was lost.
 */
interface PredictedTotal {
  predictedLoggedMinutes?: number;
}

function predictTotal(job: Job, { predictedLoggedMinutes }: PredictedTotal): Job {
  return { ...job, loggedMinutes: predictedLoggedMinutes ?? job.loggedMinutes };
}

function storeResult({ job, ...entry }: TimeEntryResult): AppThunk {
  return (dispatch) => {
    dispatch(storeTimeEntry(entry));
    dispatch(storeJob(job));
  };
}

export const logTime = defineJobWrite<
  Pick<TimeEntry, 'id' | 'minutes' | 'note' | 'date'> & PredictedTotal,
  TimeEntryResult
>({
  kind: 'logTime',
  describe: ({ minutes, date }) => `Log ${formatDuration(minutes)} on ${formatDate(date)}`,
  getText: ({ note }) => note,
  getItemIds: ({ id }) => [id],
  getCreatedIds: ({ id }) => [id],
  preparePayload: (payload, job) => ({
    ...payload,
    predictedLoggedMinutes: job && job.loggedMinutes + payload.minutes,
  }),
  toRequest: ({ job, id, minutes, note, date }) => ({
    url: `/jobs/${job.id}/time-entries`,
    method: 'POST',
    data: { id, minutes, note, date },
  }),
  predict: (job, { payload }) => predictTotal(job, payload),
  storeResult,
});

export const updateTimeEntry: WriteDefinition<
  { entry: TimeEntry; changes: Schemas['TimeEntryUpdate'] } & PredictedTotal,
  TimeEntryResult
> = {
  kind: 'updateTimeEntry',
  describe: ({ entry }) => `Edit the time entry of ${formatDate(entry.date)}`,
  describeSubject: ({ entry }) =>
    describeJob({ title: entry.jobTitle, clientName: entry.clientName }),
  getText: ({ changes }) => changes.note ?? '',
  getItemIds: ({ entry }) => [entry.jobId, entry.id],
  preparePayload({ entry, changes }, job) {
    const addedMinutes = (changes.minutes ?? entry.minutes) - entry.minutes;
    return { entry, changes, predictedLoggedMinutes: job && job.loggedMinutes + addedMinutes };
  },
  toRequest: ({ entry, changes }) => ({
    url: `/time-entries/${entry.id}`,
    method: 'PATCH',
    data: changes,
  }),
  predictJob: {
    getId: ({ entry }) => entry.jobId,
    apply: (job, { payload }) => job && predictTotal(job, payload),
  },
  storeResult,
};

export const timeEntryWriteDefinitions: WriteDefinition[] = [logTime, updateTimeEntry];
