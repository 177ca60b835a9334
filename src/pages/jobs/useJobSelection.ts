import { useState } from 'react';

import type { JobFilters } from '../../api/types';
import { useLatestCallback } from '../../components/useLatestCallback';

export interface JobSelection {
  isActive: boolean;
  /** Every job that matches the filters is selected, loaded or not. */
  isAllSelected: boolean;
  /** The selected jobs among those loaded. */
  jobIds: ReadonlySet<string>;
  count: number;
  start(): void;
  selectAll(): void;
  stop(): void;
  /** Starts selection mode if needed. The function is stable across renders. */
  toggleJob(jobId: string): void;
}

type SelectionState = { filtersKey: string; jobIds: ReadonlySet<string> | 'all' };

const NO_JOB_IDS: ReadonlySet<string> = new Set();

/** A change of `filters` empties the selection, so that it never holds a job that is not listed. */
export function useJobSelection(
  filters: JobFilters,
  listedJobIds: string[],
  totalCount: number,
): JobSelection {
  const filtersKey = JSON.stringify(filters);
  const [state, setState] = useState<SelectionState | null>(null);
  if (state && state.filtersKey !== filtersKey) setState({ filtersKey, jobIds: NO_JOB_IDS });

  const selectedIds = state?.jobIds ?? NO_JOB_IDS;
  const jobIds = new Set(listedJobIds.filter((id) => selectedIds === 'all' || selectedIds.has(id)));

  const toggleJob = useLatestCallback((jobId: string) => {
    const nextJobIds = new Set(jobIds);
    if (!nextJobIds.delete(jobId)) nextJobIds.add(jobId);
    setState({ filtersKey, jobIds: nextJobIds });
  });

  return {
    isActive: state !== null,
    isAllSelected: selectedIds === 'all',
    jobIds,
    count: selectedIds === 'all' ? totalCount : jobIds.size,
    start: () => setState({ filtersKey, jobIds: NO_JOB_IDS }),
    selectAll: () => setState({ filtersKey, jobIds: 'all' }),
    stop: () => setState(null),
    toggleJob,
  };
}
