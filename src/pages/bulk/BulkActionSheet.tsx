import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { object, string } from 'yup';

import type { JobFilters } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/FormSheet';
import { CalendarAdd, CalendarEdit, Eye, type Icon, UserTick } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { formatDate } from '../../domain/calendarDate';
import { formatCount } from '../../domain/plural';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import type { JobChange } from '../../services/bulk';
import { useStaffMembers } from '../../services/members';
import { BulkConfirmSheet } from './BulkConfirmSheet';

type BulkAction = JobChange['action'];

interface BulkActionSheetProps {
  visible: boolean;
  selection: { jobIds: string[] } | { filters: JobFilters; excludedJobIds?: string[] };
  jobCount: number;
  /** Skips the menu of actions. */
  initialAction?: BulkAction;
  onClose(): void;
  /** Called, after `onClose`, when the result of an applied action is dismissed. */
  onApplied?(): void;
}

interface Choice {
  change: JobChange;
  description: string;
}

const ACTIONS: Record<BulkAction, { title: string; icon: Icon; verb: string; outcome: string }> = {
  reassign: { title: 'Reassign', icon: UserTick, verb: 'Reassign', outcome: 'reassigned' },
  changeReviewer: { title: 'Change reviewer', icon: Eye, verb: 'Change', outcome: 'changed' },
  changeDueDate: { title: 'Change due date', icon: CalendarEdit, verb: 'Move', outcome: 'moved' },
  extend: { title: 'File extension', icon: CalendarAdd, verb: 'Extend', outcome: 'extended' },
};

const EXTENSION: Choice = {
  change: { action: 'extend' },
  description: 'Each return moves to its extended federal deadline. Nothing is sent to the IRS.',
};

const dueDateSchema = object({ dueDate: string().required('Choose a due date.') });

function MemberChoices({ onSelect }: { onSelect(uid: string, name: string): void }): ReactElement {
  const { members, error, refetch } = useStaffMembers();
  return (
    <View>
      <QueryContent data={members?.filter(({ active }) => active)} error={error} onRetry={refetch}>
        {(activeMembers) =>
          activeMembers.map(({ uid, displayName }) => (
            <Row
              key={uid}
              title={displayName}
              leading={<Avatar name={displayName} size="compact" />}
              onPress={() => onSelect(uid, displayName)}
            />
          ))
        }
      </QueryContent>
    </View>
  );
}

function BulkActionFlow({
  selection,
  jobCount,
  initialAction,
  onClose,
  onApplied,
}: BulkActionSheetProps): ReactElement {
  const today = useToday();
  const offlineReason = useOfflineReason('change many jobs at once');
  const [action, setAction] = useState(initialAction);
  const [chosenValue, setChosenValue] = useState<Choice>();
  const choice = action === 'extend' ? EXTENSION : chosenValue;
  const countText = formatCount(jobCount, 'job');

  if (action === undefined) {
    return (
      <Sheet
        visible
        title={`Change ${countText}`}
        subtitle="You’ll see a count before anything changes."
        onClose={onClose}
      >
        <View>
          {(Object.keys(ACTIONS) as BulkAction[]).map((value) => (
            <Row
              key={value}
              title={ACTIONS[value].title}
              icon={ACTIONS[value].icon}
              tone="accent"
              disabledReason={offlineReason}
              onPress={() => setAction(value)}
            />
          ))}
        </View>
      </Sheet>
    );
  }

  const { title, verb, outcome } = ACTIONS[action];
  if (choice) {
    return (
      <BulkConfirmSheet
        request={{ url: '/jobs/bulk/update', data: { ...selection, change: choice.change } }}
        title={title}
        subtitle={choice.description}
        verb={verb}
        outcome={outcome}
        onCancel={onClose}
        onDone={() => {
          onClose();
          onApplied?.();
        }}
      />
    );
  }
  if (action === 'changeDueDate') {
    return (
      <FormSheet
        visible
        title={title}
        subtitle={countText}
        submitLabel="Continue"
        initialValues={{ dueDate: '' }}
        validationSchema={dueDateSchema}
        onSubmit={({ dueDate }) =>
          setChosenValue({ change: { action, dueDate }, description: `To ${formatDate(dueDate)}` })
        }
        onClose={onClose}
      >
        <DateField name="dueDate" label="New due date" today={today} />
      </FormSheet>
    );
  }
  const isReassignment = action === 'reassign';
  return (
    <Sheet
      visible
      title={title}
      subtitle={`Who ${isReassignment ? 'takes over' : 'reviews'} ${countText}?`}
      onClose={onClose}
    >
      <MemberChoices
        onSelect={(uid, name) =>
          setChosenValue({
            change: isReassignment
              ? { action, assigneeUid: uid }
              : { action: 'changeReviewer', reviewerUid: uid },
            description: `To ${name}`,
          })
        }
      />
    </Sheet>
  );
}

/** Chooses an action and its value, shows the count, applies it and reports what was skipped. */
export function BulkActionSheet(props: BulkActionSheetProps): ReactElement | null {
  return props.visible ? <BulkActionFlow {...props} /> : null;
}
