import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Client } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PendingMark } from '../../components/PendingMark';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/plural';
import { useWriteState } from '../../offline/queueHooks';
import { spacing } from '../../theme/metrics';
import { describeClient, summarizeClient } from './describeClient';

export const ClientRow = memo(function ClientRow({ client }: { client: Client }): ReactElement {
  const navigation = useNavigation();
  const writeState = useWriteState(client.id);
  const { id, name, openJobCount } = client;
  const label = [
    name,
    describeClient(client),
    openJobCount > 0 && formatCount(openJobCount, 'open job'),
    writeState === 'pending' && 'pending',
    writeState === 'notSaved' && 'not saved',
  ];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClientDetail', { clientId: id })}
      style={styles.card}
    >
      <Avatar name={name} />
      <View style={styles.line}>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {summarizeClient(client)}
          </Text>
        </View>
        {writeState === 'pending' && <PendingMark />}
        {writeState === 'notSaved' && <Badge label="Not saved" tone="danger" />}
        {writeState === 'saved' && openJobCount > 0 && (
          <Badge label={`${openJobCount} open`} tone="accent" />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
