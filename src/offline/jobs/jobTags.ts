import type { Job } from '../../api/types';
import type { Tag } from '../../services/base';
import { SHORT_LIST_TAGS } from '../../services/listTags';

/** Returns what a change to one job invalidates. Dispatch `longListsOutdated` with it. */
export function getJobChangeTags({ id, clientId }: Job): Tag[] {
  return [
    { type: 'Job', id },
    { type: 'JobNote', id },
    { type: 'JobActivity', id },
    ...(clientId === null ? [] : [{ type: 'Client', id: clientId } as const]),
    ...Object.values(SHORT_LIST_TAGS),
    'TimeEntry',
    'Dashboard',
    'Report',
  ];
}
