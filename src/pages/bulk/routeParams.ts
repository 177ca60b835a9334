import type { Client } from '../../api/types';

export type BulkRouteParams = {
  /** `clientIds` are preselected, and `clientKind` picks the template when none is given. */
  BulkCreateJobs:
    { templateId?: string; clientIds?: string[]; clientKind?: Client['kind'] } | undefined;
  RollForward: undefined;
};
