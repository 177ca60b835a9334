import { useState } from 'react';

import type { JobFilters } from '../../api/types';

interface ActionTarget {
  selection: { filters: JobFilters } | { jobIds: string[] };
  jobCount: number;
}

export interface JobSelection {
  isActive: boolean;
  /** Every job that matches the filters is selected, loaded or not. */
  isAllSelected: boolean;
  /** The selected jobs among those loaded. */
  jobIds: ReadonlySet<string>;
  count: number;
  /** A snapshot of the selection while its actions are open; an action can change the list. */
  actionTarget: ActionTarget | undefined;
  start(): void;
  selectAll(): void;
  /** Starts selection mode if needed. */
  toggleJob(jobId: string): void;
  openActions(): void;
  openActionsForAll(): void;
  closeActions(): void;
  stop(): void;
}

interface SelectionState {
  filtersKey: string;
  selectedIds: string[] | 'all';
  actionTarget?: ActionTarget;
}

/** A change of `filters` empties the selection, so that it never holds a job that is not listed. */
export function useJobSelection(
  filters: JobFilters,
  listedIds: string[],
  totalCount: number,
): JobSelection {
  const filtersKey = JSON.stringify(filters);
  const [state, setState] = useState<SelectionState | null>(null);
  if (state && state.filtersKey !== filtersKey) setState({ ...state, filtersKey, selectedIds: [] });

  const selectedIds = state?.selectedIds ?? [];
  const isAllSelected = selectedIds === 'all';
  const selectedIdSet = new Set(isAllSelected ? listedIds : selectedIds);
  const jobIds = new Set(listedIds.filter((id) => selectedIdSet.has(id)));

  function select(nextIds: SelectionState['selectedIds'], actionTarget?: ActionTarget): void {
    setState({ filtersKey, selectedIds: nextIds, actionTarget });
  }

  function openActionsForAll(): void {
    select('all', { selection: { filters }, jobCount: totalCount });
  }

  function openActionsForSelected(): void {
    select(selectedIds, { selection: { jobIds: [...jobIds] }, jobCount: jobIds.size });
  }

  return {
    isActive: state !== null,
    isAllSelected,
    jobIds,
    count: isAllSelected ? totalCount : jobIds.size,
    actionTarget: state?.actionTarget,
    start: () => select([]),
    selectAll: () => select('all'),
    toggleJob: (jobId) =>
      select(jobIds.has(jobId) ? [...jobIds].filter((id) => id !== jobId) : [...jobIds, jobId]),
    openActions: isAllSelected ? openActionsForAll : openActionsForSelected,
    openActionsForAll,
    closeActions: () => setState((current) => current && { ...current, actionTarget: undefined }),
    stop: () => setState(null),
  };
}
