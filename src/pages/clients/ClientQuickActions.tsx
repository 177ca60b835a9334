import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Client } from '../../api/types';
import { Card } from '../../components/Card';
import { Add, Call, type Icon, Messages2, Sms } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { spacing } from '../../theme/metrics';
import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

interface QuickActionProps {
  label: string;
  icon: Icon;
  onPress(): void;
  /** Greys the tile, and is shown in place of calling `onPress`. */
  unavailableReason?: string;
}

const MIN_TILE_WIDTH = 60;

function QuickAction({ label, icon, onPress, unavailableReason }: QuickActionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Card
        label={unavailableReason ? `${label}. ${unavailableReason}` : label}
        onPress={unavailableReason ? () => showToast(unavailableReason) : onPress}
        style={styles.tile}
      >
        <IconTile icon={icon} tone={unavailableReason ? 'neutral' : 'accent'} />
        <Text
          variant="badge"
          color={unavailableReason ? 'textSecondary' : 'text'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </Card>
    </View>
  );
}

function openContactApp(url: string | null, failureMessage: string): void {
  if (url) openURL(url).catch(() => showErrorToast(failureMessage));
}

export function ClientQuickActions({ client }: { client: Client }): ReactElement {
  const navigation = useNavigation();
  const phoneUrl = buildPhoneUrl(client.phone);
  const emailUrl = buildEmailUrl(client.email);
  return (
    <View style={styles.row}>
      <QuickAction
        label="Message"
        icon={Messages2}
        onPress={() => navigation.navigate('Thread', { threadId: client.threadId })}
      />
      <QuickAction
        label="Call"
        icon={Call}
        unavailableReason={phoneUrl ? undefined : 'This client has no phone number yet.'}
        onPress={() => openContactApp(phoneUrl, 'This device can’t make calls.')}
      />
      <QuickAction
        label="Email"
        icon={Sms}
        unavailableReason={emailUrl ? undefined : 'This client has no email address yet.'}
        onPress={() => openContactApp(emailUrl, 'No email app is set up on this device.')}
      />
      <QuickAction
        label="New job"
        icon={Add}
        unavailableReason={client.archived ? 'Restore this client to start a job.' : undefined}
        onPress={() => navigation.navigate('JobEditor', { clientId: client.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
