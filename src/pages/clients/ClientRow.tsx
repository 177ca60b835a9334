import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Client } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PendingMark } from '../../components/PendingMark';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { formatCount } from '../../domain/plural';
import { useWriteState } from '../../offline/queueHooks';
import { spacing } from '../../theme/metrics';
import { describeClient, summarizeClient } from './describeClient';

export const ClientRow = memo(function ClientRow({ client }: { client: Client }): ReactElement {
  const navigation = useNavigation();
  const writeState = useWriteState(client.id);
  const isCompact = useIsCompact();
  const { id, name, openJobCount } = client;
  const label = [
    name,
    describeClient(client),
    openJobCount > 0 && formatCount(openJobCount, 'open job'),
    writeState === 'pending' && 'pending',
    writeState === 'notSaved' && 'not saved',
  ];
  const badge = {
    pending: <PendingMark />,
    notSaved: <Badge label="Not saved" tone="danger" />,
    saved: openJobCount > 0 && <Badge label={`${openJobCount} open`} tone="accent" />,
  }[writeState];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClientDetail', { clientId: id })}
      style={styles.card}
    >
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {name}
        </Text>
        <View style={styles.summaryLine}>
          <Text variant="secondary" numberOfLines={1} style={styles.summary}>
            {summarizeClient(client)}
          </Text>
          {isCompact && badge}
        </View>
      </View>
      {!isCompact && badge}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  summaryLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  summary: { flexGrow: 1, flexShrink: 1 },
});
