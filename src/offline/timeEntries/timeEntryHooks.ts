import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';

import type { Page, TimeEntry } from '../../api/types';
import { parseInstant } from '../../domain/calendarDate';
import { compareText } from '../../domain/search';
import { useMember } from '../../redux/sessionHooks';
import { flattenPages, type PagedData } from '../../services/base';
import { timeEntriesApi, type DateRange } from '../../services/timeEntries';
import { usePagedQueryState, type PagedQueryState } from '../queryState';
import { useEntries, useIsCreationQueued } from '../queueHooks';
import { isMemberEntryInRange } from './timeEntryCache';
import { logTime, updateTimeEntry } from './timeEntryWrites';

/** `entries` is newest first, and undefined until some are loaded or queued. */
type TimeEntryList = PagedQueryState & { entries: TimeEntry[] | undefined };

const NO_PAGES: PagedData<Page<TimeEntry>> = { pages: [], pageParams: [] };

function compareNewestFirst(a: TimeEntry, b: TimeEntry): number {
  return compareText(b.date, a.date) || parseInstant(b.createdAt) - parseInstant(a.createdAt);
}

function useMergedTimeEntries(
  data: PagedData<Page<TimeEntry>> | undefined,
  belongsToList: (entry: TimeEntry) => boolean,
): TimeEntry[] | undefined {
  const { uid } = useMember();
  const creations = useEntries(logTime);
  const updates = useEntries(updateTimeEntry);
  return useMemo(() => {
    const entriesById = new Map(flattenPages(data).map((entry) => [entry.id, entry]));
    for (const { payload, createdAt, error } of creations) {
      const { id, minutes, note, date, job } = payload;
      if (error || entriesById.has(id)) continue;
      const jobFields = { jobId: job.id, jobTitle: job.title, clientName: job.clientName };
      entriesById.set(id, { id, uid, minutes, note, date, createdAt, ...jobFields });
    }
    for (const { payload, error } of updates) {
      const { entry, changes } = payload;
      if (!error)
        entriesById.set(entry.id, { ...(entriesById.get(entry.id) ?? entry), ...changes });
    }
    const entries = [...entriesById.values()].filter(belongsToList).sort(compareNewestFirst);
    return data !== undefined || entries.length > 0 ? entries : undefined;
  }, [belongsToList, creations, data, uid, updates]);
}

export function useJobTimeEntries(jobId: string): TimeEntryList {
  const isCreationQueued = useIsCreationQueued(jobId);
  const query = timeEntriesApi.useGetJobTimeEntriesInfiniteQuery(
    isCreationQueued ? skipToken : jobId,
  );
  const entries = useMergedTimeEntries(
    isCreationQueued ? NO_PAGES : query.currentData,
    useCallback((entry) => entry.jobId === jobId, [jobId]),
  );
  return { entries, ...usePagedQueryState(query, entries !== undefined) };
}

export function useMyTimeEntries({ from, to }: DateRange): TimeEntryList {
  const { uid } = useMember();
  const query = timeEntriesApi.useGetMyTimeEntriesInfiniteQuery({ from, to });
  const entries = useMergedTimeEntries(
    query.currentData,
    useCallback((entry) => isMemberEntryInRange(entry, uid, { from, to }), [from, to, uid]),
  );
  return { entries, ...usePagedQueryState(query, entries !== undefined) };
}
