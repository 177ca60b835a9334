import type { Page, TimeEntry } from '../../api/types';
import type { AppThunk } from '../../redux/hooks';
import { selectMember } from '../../redux/sessionSlice';
import type { PagedData } from '../../services/base';
import type { DateRange } from '../../services/timeEntries';
import { prependToPages, removeFromPages } from '../pagedData';
import { updateResponses } from '../responseCache';

type TimeEntryPages = PagedData<Page<TimeEntry>>;

export function isMemberEntryInRange(
  entry: TimeEntry,
  uid: string | undefined,
  range: DateRange,
): boolean {
  return entry.uid === uid && entry.date >= range.from && entry.date <= range.to;
}

/** Puts `entry` in the lists that it belongs to, so that it shows before they are refetched. */
export function storeTimeEntry(entry: TimeEntry): AppThunk {
  return (dispatch, getState) => {
    const uid = selectMember(getState())?.uid;
    dispatch(
      updateResponses<TimeEntryPages, string>('getJobTimeEntries', (data, jobId) =>
        jobId === entry.jobId ? prependToPages(data, entry) : data,
      ),
    );
    dispatch(
      updateResponses<TimeEntryPages, DateRange>('getMyTimeEntries', (data, range) =>
        isMemberEntryInRange(entry, uid, range)
          ? prependToPages(data, entry)
          : removeFromPages(data, entry.id),
      ),
    );
  };
}

export function removeTimeEntry(id: string): AppThunk {
  return (dispatch) => {
    for (const endpointName of ['getJobTimeEntries', 'getMyTimeEntries']) {
      dispatch(
        updateResponses<TimeEntryPages, unknown>(endpointName, (data) => removeFromPages(data, id)),
      );
    }
  };
}
