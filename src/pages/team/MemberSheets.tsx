import { useState, type ReactElement } from 'react';
import type { Member, Schemas } from '../../api/types';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ArrowSwapHorizontal, Key, ShieldTick, UserRemove, UserTick } from '../../components/icons';
import { showResultToast } from '../../components/showResultToast';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useMember } from '../../redux/sessionHooks';
import { useResetTwoStepMutation, useUpdateMemberMutation } from '../../services/members';
import { HandoverSheet } from './HandoverSheet';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from './roles';

type Confirmation = 'changeRole' | 'disable' | 'resetTwoStep';

interface MemberSheetsProps {
  member: Member;
  isLastAdmin: boolean;
  isMenuOpen: boolean;
  onCloseMenu(): void;
}

/** An admin's menu for one member, and the sheets that it leads to. */
export function MemberSheets({
  member,
  isLastAdmin,
  isMenuOpen,
  onCloseMenu,
}: MemberSheetsProps): ReactElement {
  const { uid, displayName, active, deleted } = member;
  const isCaller = useMember().uid === uid;
  const offlineReason = useOfflineReason('change the team');
  const [updateMember] = useUpdateMemberMutation();
  const [resetTwoStep] = useResetTwoStepMutation();
  const [openSheet, setOpenSheet] = useState<Confirmation | 'handover' | null>(null);
  const isClient = member.role === 'client';
  const otherRole = member.role === 'admin' ? 'staff' : 'admin';
  const roleActionLabel = otherRole === 'admin' ? 'Make admin' : 'Make staff';
  const closeSheet = (): void => setOpenSheet(null);

  function saveChanges(changes: Schemas['MemberUpdate'], message: string): Promise<boolean> {
    return showResultToast(updateMember({ uid, changes }).unwrap(), message);
  }

  async function changeRole(): Promise<void> {
    if (await saveChanges({ role: otherRole }, 'Role changed')) closeSheet();
  }

  async function disableMember(): Promise<void> {
    if (await saveChanges({ active: false }, `${displayName} is disabled`)) {
      setOpenSheet(isClient ? null : 'handover');
    }
  }

  async function resetMemberTwoStep(): Promise<void> {
    if (await showResultToast(resetTwoStep(uid).unwrap(), 'Two-step sign-in reset')) closeSheet();
  }

  const accessText = `${ROLE_LABELS[member.role]} · two-step sign-in ${member.twoStepEnabled ? 'on' : 'off'}`;
  const confirmProps = { onClose: closeSheet, disabledReason: offlineReason };
  return (
    <>
      <ActionSheet
        visible={isMenuOpen}
        onClose={onCloseMenu}
        title={displayName}
        subtitle={[member.email, accessText].filter(Boolean).join('\n')}
        actions={[
          active &&
            !isClient && {
              label: roleActionLabel,
              description: ROLE_DESCRIPTIONS[otherRole],
              icon: Key,
              disabledReason: isLastAdmin ? 'The firm needs at least one admin' : offlineReason,
              onPress: () => setOpenSheet('changeRole'),
            },
          !isClient && {
            label: 'Reassign open work',
            description: 'Hand jobs and reviews to someone else',
            icon: ArrowSwapHorizontal,
            disabledReason: offlineReason,
            onPress: () => setOpenSheet('handover'),
          },
          member.twoStepEnabled &&
            !isCaller && {
              label: 'Reset two-step sign-in',
              description: 'For a lost phone and no recovery codes',
              icon: ShieldTick,
              disabledReason: offlineReason,
              onPress: () => setOpenSheet('resetTwoStep'),
            },
          active &&
            !isCaller && {
              label: 'Disable',
              description: 'Signs them out and blocks sign-in',
              icon: UserRemove,
              destructive: true,
              disabledReason: offlineReason,
              onPress: () => setOpenSheet('disable'),
            },
          !active &&
            !deleted && {
              label: 'Enable',
              description: 'Lets them sign in again',
              icon: UserTick,
              disabledReason: offlineReason,
              onPress: () => saveChanges({ active: true }, `${displayName} can sign in again`),
            },
        ]}
      />
      <ConfirmSheet
        {...confirmProps}
        visible={openSheet === 'changeRole'}
        title={`Make ${displayName} ${otherRole === 'admin' ? 'an admin' : 'staff'}?`}
        message={
          otherRole === 'admin'
            ? 'Admins can delete jobs, see reports and change anyone’s role, including yours.'
            : 'Staff can’t manage the team, templates or reports. Only an admin can undo this.'
        }
        confirmLabel={roleActionLabel}
        onConfirm={changeRole}
      />
      <ConfirmSheet
        {...confirmProps}
        visible={openSheet === 'disable'}
        title={`Disable ${displayName}?`}
        message="They’re signed out on every device and can’t sign in until you enable them. Their history stays."
        confirmLabel="Disable"
        destructive
        onConfirm={disableMember}
      />
      <ConfirmSheet
        {...confirmProps}
        visible={openSheet === 'resetTwoStep'}
        title="Reset two-step sign-in?"
        message={`${displayName} is signed out, and their password alone signs them in until they set it up again. Check by phone or in person that the request is theirs.`}
        confirmLabel="Reset"
        destructive
        onConfirm={resetMemberTwoStep}
      />
      {openSheet === 'handover' && <HandoverSheet member={member} onClose={closeSheet} />}
    </>
  );
}
