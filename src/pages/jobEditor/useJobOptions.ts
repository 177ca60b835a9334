import type { Member } from '../../api/types';
import { useStaffMembers } from '../../services/members';
import { type Template, useGetTemplatesQuery } from '../../services/templates';

export interface JobOptions {
  templates: Template[];
  members: Member[];
}

interface JobOptionsQuery {
  options: JobOptions | undefined;
  error: unknown;
  refetch(): void;
}

/** Loads what the pickers of a new job offer. */
export function useJobOptions(): JobOptionsQuery {
  const templatesQuery = useGetTemplatesQuery();
  const staffQuery = useStaffMembers();
  const templates = templatesQuery.data;
  const { members } = staffQuery;
  return {
    options: templates && members ? { templates, members } : undefined,
    error: templatesQuery.error ?? staffQuery.error,
    refetch() {
      void templatesQuery.refetch();
      void staffQuery.refetch();
    },
  };
}
