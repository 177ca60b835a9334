import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { CloseCircle, Send2, Sms } from '../../components/icons';
import { Row } from '../../components/Row';
import { showResultToast } from '../../components/showResultToast';
import { formatDate, getLocalDate } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import {
  useResendInviteMutation,
  useRevokeInviteMutation,
  type Invite,
} from '../../services/invites';
import { ROLE_LABELS } from './roles';

export function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const today = useToday();
  const disabledReason = useOfflineReason('change invites');
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const expiryDate = formatDate(getLocalDate(invite.expiresAt), today);
  const subtitle = `${ROLE_LABELS[invite.role]} · ${invite.expired ? 'expired' : 'expires'} ${expiryDate}`;
  return (
    <>
      <Row
        title={invite.email}
        subtitle={subtitle}
        emailLine="title"
        icon={Sms}
        tone={invite.expired ? 'danger' : 'waiting'}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={invite.email}
        subtitle={subtitle}
        actions={[
          {
            label: 'Resend invite',
            description: 'Emails a new code, good for 14 days',
            icon: Send2,
            disabledReason,
            onPress: () => showResultToast(resendInvite(invite.id).unwrap(), 'Invite sent again'),
          },
          {
            label: 'Revoke invite',
            description: 'The code stops working',
            icon: CloseCircle,
            destructive: true,
            disabledReason,
            onPress: () => showResultToast(revokeInvite(invite.id).unwrap(), 'Invite revoked'),
          },
        ]}
      />
    </>
  );
}
