import { useState } from 'react';

import type { JobFilters } from '../../api/types';
import { toggleItem } from '../../domain/toggleItem';

interface ActionTarget {
  selection: { filters: JobFilters; excludedJobIds: string[] } | { jobIds: string[] };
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
  /** Whether every matching job, loaded or not, is selected unless it is in `toggledIds`. */
  isInverted: boolean;
  toggledIds: string[];
  actionTarget?: ActionTarget;
}

const EMPTY_SELECTION = { isInverted: false, toggledIds: [] };
const FULL_SELECTION = { isInverted: true, toggledIds: [] };

/** A change of `filters` empties the selection, so that it never holds a job that is not listed. */
export function useJobSelection(
  filters: JobFilters,
  listedIds: string[],
  totalCount: number,
): JobSelection {
  const filtersKey = JSON.stringify(filters);
  const [state, setState] = useState<SelectionState | null>(null);
  if (state && state.filtersKey !== filtersKey) {
    setState({ ...state, ...EMPTY_SELECTION, filtersKey });
  }

  const { isInverted, toggledIds } = state ?? EMPTY_SELECTION;
  const toggledIdSet = new Set<string>(toggledIds);
  const jobIds = new Set(listedIds.filter((id) => toggledIdSet.has(id) !== isInverted));
  const count = isInverted ? totalCount - (listedIds.length - jobIds.size) : jobIds.size;

  function toggleJob(jobId: string): void {
    setState({ filtersKey, isInverted, toggledIds: toggleItem(toggledIds, jobId) });
  }

  function openActions(): void {
    const selection = isInverted
      ? { filters, excludedJobIds: toggledIds }
      : { jobIds: [...jobIds] };
    setState({ filtersKey, isInverted, toggledIds, actionTarget: { selection, jobCount: count } });
  }

  function openActionsForAll(): void {
    const actionTarget = { selection: { filters, excludedJobIds: [] }, jobCount: totalCount };
    setState({ ...FULL_SELECTION, filtersKey, actionTarget });
  }

  return {
    isActive: state !== null,
    isAllSelected: count > 0 && count === totalCount,
    jobIds,
    count,
    actionTarget: state?.actionTarget,
    start: () => setState({ ...EMPTY_SELECTION, filtersKey }),
    selectAll: () => setState({ ...FULL_SELECTION, filtersKey }),
    toggleJob,
    openActions,
    openActionsForAll,
    closeActions: () => setState((current) => current && { ...current, actionTarget: undefined }),
    stop: () => setState(null),
  };
}
