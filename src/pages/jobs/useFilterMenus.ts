import type { JobFilters } from '../../api/types';
import { Briefcase, Calendar, CalendarEdit, Flag, type Icon, User } from '../../components/icons';
import { JOB_STATUS_APPEARANCE, JOB_TYPE_APPEARANCE } from '../../components/jobAppearance';
import { useToday } from '../../redux/clock';
import { useMemberName } from '../../services/members';
import { describeDue, type Refinements } from './refinements';

export type FilterName = 'status' | 'type' | 'year' | 'due' | 'assignee';

interface FilterMenu {
  name: FilterName;
  title: string;
  icon: Icon;
  /** Undefined while the filter is not set. */
  valueText: string | undefined;
}

function describeStatuses({ statuses }: Refinements): string | undefined {
  if (statuses.length > 2) return `${statuses.length} statuses`;
  return statuses.map((status) => JOB_STATUS_APPEARANCE[status].label).join(', ') || undefined;
}

/** Returns the filters that the user can set: those that `fixedFilters` leaves open. */
export function useFilterMenus(refinements: Refinements, fixedFilters: JobFilters): FilterMenu[] {
  const today = useToday();
  const { jobType, taxYear, due, assigneeUid } = refinements;
  const getMemberName = useMemberName();
  const isDueFixed = fixedFilters.overdue || fixedFilters.dueFrom || fixedFilters.dueTo;
  const isStatusFixed = fixedFilters.status || fixedFilters.waitingForReviewerUid;

  const menus: (FilterMenu | false)[] = [
    !isStatusFixed && {
      name: 'status',
      title: 'Status',
      icon: Flag,
      valueText: describeStatuses(refinements),
    },
    !fixedFilters.jobType && {
      name: 'type',
      title: 'Type',
      icon: Briefcase,
      valueText: jobType ? JOB_TYPE_APPEARANCE[jobType].label : undefined,
    },
    !fixedFilters.taxYear && {
      name: 'year',
      title: 'Year',
      icon: CalendarEdit,
      valueText: taxYear?.toString(),
    },
    !isDueFixed && {
      name: 'due',
      title: 'Due',
      icon: Calendar,
      valueText: due ? describeDue(due, today) : undefined,
    },
    !fixedFilters.assigneeUid && {
      name: 'assignee',
      title: 'Assignee',
      icon: User,
      valueText: assigneeUid ? getMemberName(assigneeUid) : undefined,
    },
  ];
  return menus.filter((menu) => menu !== false);
}
