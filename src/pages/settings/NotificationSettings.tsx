import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useMember } from '../../redux/sessionHooks';
import { useUpdateProfileMutation } from '../../services/account';
import { SettingSwitchRow } from './SettingSwitchRow';

interface Toggle {
  field: Exclude<keyof Schemas['ProfileUpdate'], 'displayName'>;
  title: string;
  subtitle: string;
}

const STAFF_TOGGLES: Toggle[] = [
  {
    field: 'notifyUnreadMessage',
    title: 'Unread client messages',
    subtitle: 'When one has waited 30 minutes',
  },
  {
    field: 'notifyReviewReady',
    title: 'Ready for review',
    subtitle: 'When a job needs your sign-off',
  },
];

const CLIENT_TOGGLES: Toggle[] = [
  {
    field: 'notifyNewRequest',
    title: 'New requests',
    subtitle: 'When the firm asks you something',
  },
  { field: 'notifyRequestDue', title: 'Reminders', subtitle: 'Once, when an answer is due' },
];

export function NotificationSettings(): ReactElement {
  const member = useMember();
  const [updateProfile] = useUpdateProfileMutation();
  const offlineReason = useOfflineReason('change these');
  return (
    <>
      <SectionHeader title="Email notifications" />
      <RowGroup>
        {(member.role === 'client' ? CLIENT_TOGGLES : STAFF_TOGGLES).map(({ field, ...texts }) => (
          <SettingSwitchRow
            key={field}
            {...texts}
            value={member[field]}
            disabled={offlineReason !== undefined}
            onSave={(value) => updateProfile({ [field]: value }).unwrap()}
          />
        ))}
      </RowGroup>
      {offlineReason && (
        <Text variant="caption" align="center">
          {offlineReason}
        </Text>
      )}
    </>
  );
}
