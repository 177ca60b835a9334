import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Lock, Logout, ShieldTick, Sms, Trash } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useFirm, useMember } from '../../redux/sessionHooks';
import { ChangeEmailSheet } from './ChangeEmailSheet';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { NotificationSettings } from './NotificationSettings';
import { ProfileRow } from './ProfileRow';
import { ProfileSheet } from './ProfileSheet';
import { useSignOut } from './useSignOut';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const member = useMember();
  const firm = useFirm();
  const { requestSignOut, signOutSheet } = useSignOut();
  const [openSheet, setOpenSheet] = useState<'profile' | 'email' | 'password' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen title="Settings" subtitle={firm.name}>
      <RowGroup>
        <ProfileRow
          label={`Edit profile, ${member.displayName}`}
          onPress={() => setOpenSheet('profile')}
        />
      </RowGroup>
      <SectionHeader title="Security" />
      <RowGroup>
        <Row title="Change email" icon={Sms} onPress={() => setOpenSheet('email')} />
        <Row title="Change password" icon={Lock} onPress={() => setOpenSheet('password')} />
        <Row
          title="Two-step sign-in"
          icon={ShieldTick}
          value={member.twoStepEnabled ? 'On' : 'Off'}
          onPress={() => navigation.navigate('TwoStep')}
        />
      </RowGroup>
      <NotificationSettings />
      <SectionHeader title="Account" />
      <RowGroup>
        <Row title="Sign out" icon={Logout} trailing={null} onPress={requestSignOut} />
        <Row
          title="Delete my account"
          icon={Trash}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {openSheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {openSheet === 'email' && <ChangeEmailSheet onClose={closeSheet} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {signOutSheet}
    </Screen>
  );
}
