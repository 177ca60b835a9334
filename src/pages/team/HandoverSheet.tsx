import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { JobFilters, Member } from '../../api/types';
import { Button } from '../../components/Button';
import { Briefcase, TickSquare } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { formatCount } from '../../domain/plural';
import { useCountJobsQuery } from '../../services/members';
import { BulkActionSheet } from '../bulk/BulkActionSheet';

const WORK_KINDS = {
  reassign: { noun: 'open job', icon: Briefcase, actionText: 'Choose a new assignee' },
  changeReviewer: { noun: 'review', icon: TickSquare, actionText: 'Choose a new reviewer' },
} as const;

interface OpenWorkRowProps {
  action: keyof typeof WORK_KINDS;
  filters: JobFilters;
}

function OpenWorkRow({ action, filters }: OpenWorkRowProps): ReactElement {
  const { noun, icon, actionText } = WORK_KINDS[action];
  const { data, error, refetch } = useCountJobsQuery(filters);
  const [isReassigning, setIsReassigning] = useState(false);
  return (
    <QueryContent data={data} error={error} onRetry={refetch} skeleton={<Skeleton rowCount={1} />}>
      {(jobCount) => (
        <>
          {jobCount === 0 ? (
            <Row title={`No ${noun}s`} subtitle="Nothing to hand over" icon={icon} tone="success" />
          ) : (
            <Row
              title={formatCount(jobCount, noun)}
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
            jobCount={jobCount}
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
        <OpenWorkRow action="reassign" filters={{ assigneeUid: member.uid, open: true }} />
        <OpenWorkRow action="changeReviewer" filters={{ reviewerUid: member.uid, open: true }} />
      </View>
    </Sheet>
  );
}
