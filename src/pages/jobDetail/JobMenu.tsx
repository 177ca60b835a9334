import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Job } from '../../api/types';
import { ActionSheet } from '../../components/ActionSheet';
import {
  CalendarAdd,
  CloseCircle,
  Edit2,
  MessageQuestion,
  More,
  RotateLeft,
  TaskSquare,
  Trash,
} from '../../components/icons';
import { RoundButton } from '../../components/RoundButton';
import { showToast } from '../../components/toast';
import { formatDate } from '../../domain/calendarDate';
import { isJobOpen } from '../../domain/jobDates';
import { isReturn } from '../../domain/taxPeriods';
import { extendJob, removeExtension } from '../../offline/jobs/jobWrites';
import { useQueuedWrite } from '../../offline/useWrite';
import { useIsAdmin } from '../../redux/sessionHooks';
import { ExtendJobSheet } from '../bulk/ExtendJobSheet';
import { SendRequestSheet } from '../requests/SendRequestSheet';
import { CancelJobSheet } from './CancelJobSheet';
import { DeleteJobSheet } from './DeleteJobSheet';
import { useShownJob } from './JobContext';
import { ReopenJobSheet } from './ReopenJobSheet';

type SheetName = 'menu' | 'extend' | 'request' | 'reopen' | 'cancel' | 'delete';

const EXTENDABLE_FORMS: Job['taxForm'][] = ['1040', '1065', '1120-S', '1120', '1041', '990'];

export function JobMenu(): ReactElement | null {
  const job = useShownJob();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const queueExtension = useQueuedWrite(extendJob);
  const queueExtensionRemoval = useQueuedWrite(removeExtension);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const isEditable = job.status !== 'cancelled';
  const isOpen = isJobOpen(job);
  const isExtendable = isReturn(job.jobType) || EXTENDABLE_FORMS.includes(job.taxForm);

  async function restoreDueDate(): Promise<void> {
    if (!(await queueExtensionRemoval({ job }))) return;
    showToast('Extension removed', {
      onUndo: () => queueExtension({ job, body: { dueDate: job.dueDate } }),
    });
  }

  if (!isEditable && !isAdmin) return null;
  return (
    <>
      <RoundButton icon={More} label="Job actions" onPress={() => setSheetName('menu')} />
      <ActionSheet
        visible={sheetName === 'menu'}
        onClose={closeSheet}
        title={job.title}
        subtitle={job.clientName ?? undefined}
        actions={[
          job.status === 'complete' && {
            label: 'Reopen job',
            icon: RotateLeft,
            onPress: () => setSheetName('reopen'),
          },
          isEditable && {
            label: 'Edit job',
            icon: Edit2,
            onPress: () => navigation.navigate('JobEditor', { jobId: job.id }),
          },
          isEditable && {
            label: 'Edit steps',
            icon: TaskSquare,
            onPress: () => navigation.navigate('EditJobSteps', { jobId: job.id }),
          },
          isOpen &&
            isExtendable &&
            job.originalDueDate === null && {
              label: 'File extension',
              icon: CalendarAdd,
              onPress: () => setSheetName('extend'),
            },
          isOpen &&
            job.originalDueDate !== null && {
              label: 'Remove extension',
              description: `Back to ${formatDate(job.originalDueDate)}`,
              icon: RotateLeft,
              onPress: restoreDueDate,
            },
          isOpen &&
            job.clientId !== null && {
              label: 'Send a request',
              icon: MessageQuestion,
              onPress: () => setSheetName('request'),
            },
          isAdmin &&
            isEditable && {
              label: 'Cancel job',
              icon: CloseCircle,
              destructive: true,
              onPress: () => setSheetName('cancel'),
            },
          isAdmin && {
            label: 'Delete job',
            icon: Trash,
            destructive: true,
            onPress: () => setSheetName('delete'),
          },
        ]}
      />
      {sheetName === 'extend' && <ExtendJobSheet job={job} onClose={closeSheet} />}
      <SendRequestSheet job={job} visible={sheetName === 'request'} onClose={closeSheet} />
      {sheetName === 'reopen' && <ReopenJobSheet job={job} onClose={closeSheet} />}
      {sheetName === 'cancel' && <CancelJobSheet job={job} onClose={closeSheet} />}
      {sheetName === 'delete' && (
        <DeleteJobSheet
          job={job}
          onClose={closeSheet}
          onCancelInstead={() => setSheetName('cancel')}
        />
      )}
    </>
  );
}
