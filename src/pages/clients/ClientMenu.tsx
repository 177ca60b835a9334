import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Client } from '../../api/types';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Archive, Edit2, More, RotateLeft, Trash, UserAdd } from '../../components/icons';
import { RoundButton } from '../../components/RoundButton';
import { formatCount } from '../../domain/plural';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useIsAdmin } from '../../redux/sessionHooks';
import { DeleteClientSheet } from './DeleteClientSheet';
import { useArchiveClient } from './useArchiveClient';

interface ClientMenuProps {
  client: Client;
  hasJobs: boolean;
  onInvite(): void;
}

function describeArchiving({ openJobCount }: Client): string {
  const openJobsText =
    openJobCount > 0 && `You’ll still see their ${formatCount(openJobCount, 'open job')} in Jobs.`;
  return [
    'They leave your client list, and their recurring jobs are paused. Jobs, messages and portal logins are kept, and you can restore them at any time.',
    openJobsText,
  ]
    .filter(Boolean)
    .join(' ');
}

export function ClientMenu({ client, hasJobs, onInvite }: ClientMenuProps): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const inviteOfflineReason = useOfflineReason('invite people');
  const deleteOfflineReason = useOfflineReason('delete a client');
  const setArchived = useArchiveClient(client);
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <RoundButton icon={More} label="Client actions" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={client.name}
        onClose={closeSheet}
        actions={[
          {
            label: 'Edit',
            icon: Edit2,
            onPress: () => navigation.navigate('ClientEditor', { clientId: client.id }),
          },
          !client.archived && {
            label: 'Invite to portal',
            icon: UserAdd,
            disabledReason: inviteOfflineReason,
            onPress: onInvite,
          },
          client.archived
            ? { label: 'Restore', icon: RotateLeft, onPress: () => setArchived(false) }
            : { label: 'Archive', icon: Archive, onPress: () => setOpenSheet('archive') },
          isAdmin &&
            !hasJobs && {
              label: 'Delete',
              icon: Trash,
              destructive: true,
              disabledReason: deleteOfflineReason,
              onPress: () => setOpenSheet('delete'),
            },
        ]}
      />
      <ConfirmSheet
        visible={openSheet === 'archive'}
        title={`Archive ${client.name}?`}
        message={describeArchiving(client)}
        confirmLabel="Archive client"
        onConfirm={() => setArchived(true).then(closeSheet)}
        onClose={closeSheet}
      />
      {openSheet === 'delete' && <DeleteClientSheet client={client} onClose={closeSheet} />}
    </>
  );
}
