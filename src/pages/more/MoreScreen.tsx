import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Clock, Logout, MessageQuestion, Repeat, Setting2 } from '../../components/icons';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDuration } from '../../domain/duration';
import { useFirm, useIsAdmin } from '../../redux/sessionHooks';
import { ProfileRow } from '../settings/ProfileRow';
import { useSignOut } from '../settings/useSignOut';
import { useMyWeekMinutes } from '../time/useMyWeekMinutes';
import { FirmSection } from './FirmSection';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const firm = useFirm();
  const isAdmin = useIsAdmin();
  const weekMinutes = useMyWeekMinutes();
  const { requestSignOut, signOutSheet } = useSignOut();

  return (
    <Screen variant="tab" title="More" subtitle={firm.name}>
      <RowGroup>
        <ProfileRow onPress={() => navigation.navigate('Settings')} />
      </RowGroup>
      <SectionHeader title="My work" />
      <RowGroup>
        <Row
          title="My time"
          icon={Clock}
          value={weekMinutes ? `${formatDuration(weekMinutes)} this week` : undefined}
          onPress={() => navigation.navigate('MyTime')}
        />
        <Row
          title="Recurring jobs"
          icon={Repeat}
          onPress={() => navigation.navigate('Schedules')}
        />
        <Row
          title="Open requests"
          icon={MessageQuestion}
          onPress={() => navigation.navigate('OpenRequests')}
        />
      </RowGroup>
      {isAdmin && <FirmSection />}
      <SectionHeader title="Account" />
      <RowGroup>
        <Row title="Settings" icon={Setting2} onPress={() => navigation.navigate('Settings')} />
        <Row title="Sign out" icon={Logout} destructive onPress={requestSignOut} />
      </RowGroup>
      {signOutSheet}
    </Screen>
  );
}
