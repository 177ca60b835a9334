import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { JobFilters } from '../../api/types';
import { Columns } from '../../components/Columns';
import { DayChart } from '../../components/DayChart';
import { Briefcase, Calendar, Danger } from '../../components/icons';
import { formatLongDate } from '../../domain/calendarDate';
import { formatCount } from '../../domain/plural';
import { useToday } from '../../redux/clock';
import type { Dashboard } from '../../services/dashboard';
import { CountCard } from './CountCard';
import type { DashboardFilters } from './dashboardFilters';

/** The counts and the week's chart. Each opens the list of the jobs that it counts. */
export function WeekSummary({
  dashboard,
  filters,
}: {
  dashboard: Dashboard;
  filters: DashboardFilters;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();

  const days = dashboard.dueByDay.map(({ date, count }) => ({
    date,
    value: count,
    valueText: String(count),
    description: `${formatCount(count, 'job')} due`,
  }));

  function openJobs(title: string, jobFilters: JobFilters): void {
    navigation.navigate('FilteredJobs', { title, filters: jobFilters });
  }

  return (
    <>
      <Columns minColumnWidth={80}>
        <CountCard
          label="My open jobs"
          count={dashboard.openCount}
          icon={Briefcase}
          tone="info"
          onPress={() => openJobs('My open jobs', filters.myOpen)}
        />
        <CountCard
          label="Due in 7 days"
          count={dashboard.dueSoonCount}
          icon={Calendar}
          tone="accent"
          onPress={() => openJobs('Due in 7 days', filters.dueSoon)}
        />
        <CountCard
          label="Overdue"
          count={dashboard.overdueCount}
          icon={Danger}
          tone="danger"
          onPress={() => openJobs('Overdue', filters.overdue)}
        />
      </Columns>
      <DayChart
        days={days}
        today={today}
        onPressDay={(date) => openJobs(`Due ${formatLongDate(date)}`, filters.getDueOn(date))}
      />
    </>
  );
}
