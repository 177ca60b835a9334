import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { Forward, Layer, More, People, TickSquare } from '../../components/icons';
import { RoundButton } from '../../components/RoundButton';
import { formatCount } from '../../domain/plural';
import { useOfflineReason } from '../../redux/connectivitySlice';
import type { JobSelection } from './useJobSelection';

export function JobListMenu({
  jobCount,
  selection,
}: {
  jobCount: number;
  selection: JobSelection;
}): ReactElement {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason('change many jobs at once');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton icon={More} label="Bulk actions" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Bulk actions"
        actions={[
          jobCount > 0 && {
            label: 'Select jobs',
            description: 'Reassign, reschedule or extend them',
            icon: TickSquare,
            onPress: selection.start,
          },
          jobCount > 1 && {
            label: `Select all ${formatCount(jobCount, 'job')}`,
            description: 'Change everything in this list at once',
            icon: Layer,
            disabledReason: offlineReason,
            onPress: selection.openActionsForAll,
          },
          {
            label: 'Create jobs for many clients',
            description: 'Apply one template to all of them',
            icon: People,
            onPress: () => navigation.navigate('BulkCreateJobs'),
          },
          {
            label: 'Roll returns forward',
            description: 'Start this year’s from last year’s',
            icon: Forward,
            onPress: () => navigation.navigate('RollForward'),
          },
        ]}
      />
    </>
  );
}
