import { type ReactElement, useState } from 'react';

import { TickCircle } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useLatestCallback } from '../../components/useLatestCallback';
import { getCurrentStep } from '../../domain/jobDates';
import type { Dashboard } from '../../services/dashboard';
import { TaskRow } from './TaskRow';
import { useHeldTasks } from './useHeldTasks';

const COLLAPSED_TASK_COUNT = 5;

export function TasksSection({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { jobs: tasksDueToday, doneJobIds, holdJobs } = useHeldTasks(dashboard.tasksDueToday);
  const completeTask = useLatestCallback(holdJobs);
  const { taskCount } = dashboard;
  const jobs = isExpanded ? tasksDueToday : tasksDueToday.slice(0, COLLAPSED_TASK_COUNT);
  return (
    <>
      <SectionHeader
        title={
          taskCount > COLLAPSED_TASK_COUNT
            ? `My tasks due today · ${taskCount}`
            : 'My tasks due today'
        }
        action={
          tasksDueToday.length > COLLAPSED_TASK_COUNT
            ? {
                label: isExpanded ? 'Show fewer' : 'Show more',
                onPress: () => setIsExpanded(!isExpanded),
              }
            : undefined
        }
      />
      <RowGroup>
        {jobs.length === 0 && (
          <Row
            title="Nothing due today"
            subtitle="Your steps for today show here"
            icon={TickCircle}
            tone="success"
          />
        )}
        {jobs.map((job) => {
          const step = getCurrentStep(job);
          return (
            step && (
              <TaskRow
                key={step.id}
                job={job}
                step={step}
                isDone={doneJobIds.includes(job.id)}
                onComplete={completeTask}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
}
