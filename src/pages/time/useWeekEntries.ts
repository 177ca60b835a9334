import { useEffect } from 'react';

import type { TimeEntry } from '../../api/types';
import { addDays } from '../../domain/calendarDate';
import type { QueryState } from '../../offline/queryState';
import { useMyTimeEntries } from '../../offline/timeEntries/timeEntryHooks';

export function sumMinutes(entries: TimeEntry[]): number {
  return entries.reduce((total, entry) => total + entry.minutes, 0);
}

/** The member's entries in the seven days from `weekStart`, all pages of them. */
export function useWeekEntries(
  weekStart: string,
): QueryState & { entries: TimeEntry[] | undefined } {
  const list = useMyTimeEntries({ from: weekStart, to: addDays(weekStart, 6) });
  const { hasNextPage, error, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !error) fetchNextPage();
  }, [hasNextPage, error, fetchNextPage]);
  return list;
}
