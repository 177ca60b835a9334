import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { Briefcase, TickSquare } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { formatCount } from '../../domain/plural';
import { useCountJobsQuery } from '../../services/jobs';
import { type ScheduleFilters, useGetSchedulesQuery } from '../../services/schedules';
import { BulkActionSheet } from '../bulk/BulkActionSheet';

const WORK_KINDS = {
  reassign: { noun: 'open job', icon: Briefcase, actionText: 'Choose a new assignee' },
  changeReviewer: { noun: 'review', icon: TickSquare, actionText: 'Choose a new reviewer' },
} as const;

interface OpenWorkRowProps {
  action: keyof typeof WORK_KINDS;
  memberFilter: ScheduleFilters;
}

function OpenWorkRow({ action, memberFilter }: OpenWorkRowProps): ReactElement {
  const { noun, icon, actionText } = WORK_KINDS[action];
  const filters = { ...memberFilter, open: true };
  const { data, error, refetch } = useCountJobsQuery(filters);
  const scheduleCount = useGetSchedulesQuery(memberFilter).data?.length ?? 0;
  const scheduleText = scheduleCount > 0 && formatCount(scheduleCount, 'recurring job');
  const [isReassigning, setIsReassigning] = useState(false);
  return (
    <QueryContent data={data} error={error} onRetry={refetch} skeleton={<Skeleton rowCount={1} />}>
      {(jobCount) => (
        <>
          {jobCount + scheduleCount === 0 ? (
            <Row title={`No ${noun}s`} subtitle="Nothing to hand over" icon={icon} tone="success" />
          ) : (
            <Row
              title={[jobCount > 0 && formatCount(jobCount, noun), scheduleText]
                .filter(Boolean)
                .join(', ')}
              subtitle={actionText}
              icon={icon}
              tone="accent"
              onPress={() => setIsReassigning(true)}
            />
          )}
          <BulkActionSheet
            visible={isReassigning}
            onClose={() => setIsReassigning(false)}
            selection={{ filters }}
            jobCount={jobCount || scheduleCount}
            initialAction={action}
          />
        </>
      )}
    </QueryContent>
  );
}

interface HandoverSheetProps {
  member: Member;
  onClose(): void;
}

export function HandoverSheet({ member, onClose }: HandoverSheetProps): ReactElement {
  return (
    <Sheet
      visible
      onClose={onClose}
      title="Reassign open work"
      subtitle={member.displayName}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <View>
        <OpenWorkRow action="reassign" memberFilter={{ assigneeUid: member.uid }} />
        <OpenWorkRow action="changeReviewer" memberFilter={{ reviewerUid: member.uid }} />
      </View>
    </Sheet>
  );
}
