import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

const MIN_TEXT_WIDTH = 120;

export const ClientRow = memo(function ClientRow({ client }: { client: Client }): ReactElement {
  const navigation = useNavigation();
  const writeState = useWriteState(client.id);
  const { fontScale } = useWindowDimensions();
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
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
  texts: { flexGrow: 1, flexShrink: 1 },
});
