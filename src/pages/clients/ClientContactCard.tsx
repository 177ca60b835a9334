import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Client } from '../../api/types';
import { Badge } from '../../components/Badge';
import { DetailRow } from '../../components/DetailRow';
import { UserAdd } from '../../components/icons';
import { RowGroup } from '../../components/RowGroup';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { CALENDAR_YEAR_END_MONTH } from '../../domain/taxPeriods';
import type { Tone } from '../../theme/theme';
import { getMonthName } from './describeClient';

const PORTAL_BADGES: Record<
  Exclude<Client['portalState'], 'none'>,
  { label: string; tone: Tone }
> = {
  invited: { label: 'Invited', tone: 'waiting' },
  active: { label: 'Active', tone: 'success' },
  disabled: { label: 'Disabled', tone: 'neutral' },
};

interface ClientContactCardProps {
  client: Client;
  onInvite(): void;
}

function PortalRow({ client, onInvite }: ClientContactCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, name, email, portalState } = client;
  if (portalState === 'none' && client.archived)
    return <DetailRow label="Portal">No access</DetailRow>;
  if (portalState === 'none') {
    return (
      <ScalePressable label="Invite to portal" onPress={onInvite}>
        <DetailRow label="Portal">
          <Badge label="Invite to portal" tone="accent" icon={UserAdd} />
        </DetailRow>
      </ScalePressable>
    );
  }
  const badge = PORTAL_BADGES[portalState];
  return (
    <ScalePressable
      label={`Portal, ${badge.label}`}
      onPress={() => navigation.navigate('PortalAccess', { clientId: id, clientName: name, email })}
    >
      <DetailRow label="Portal">
        <Badge {...badge} />
      </DetailRow>
    </ScalePressable>
  );
}

export function ClientContactCard({ client, onInvite }: ClientContactCardProps): ReactElement {
  const missingValue = <Text color="textSecondary">Not added</Text>;
  return (
    <RowGroup>
      <DetailRow label="Email">{client.email ?? missingValue}</DetailRow>
      <DetailRow label="Phone">{client.phone ?? missingValue}</DetailRow>
      {client.fiscalYearEndMonth !== CALENDAR_YEAR_END_MONTH && (
        <DetailRow label="Fiscal year end">{getMonthName(client.fiscalYearEndMonth)}</DetailRow>
      )}
      <PortalRow client={client} onInvite={onInvite} />
    </RowGroup>
  );
}
