import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarRow } from '../../components/BarRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { JobReport } from '../../services/reports';

export function OverdueCard({ rows }: { rows: JobReport['overdueByAssignee'] }): ReactElement {
  const navigation = useNavigation();
  const maxCount = Math.max(...rows.map((row) => row.count));
  return (
    <Card variant="summary">
      <Text variant="rowTitle" role="heading">
        Overdue by assignee
      </Text>
      <View>
        {rows.length === 0 && <Text variant="secondary">Nothing is overdue.</Text>}
        {rows.map(({ uid, displayName, count }) => (
          <BarRow
            key={uid}
            label={displayName}
            value={count}
            maxValue={maxCount}
            tone="danger"
            onPress={() =>
              navigation.navigate('FilteredJobs', {
                title: `Overdue · ${displayName}`,
                filters: { overdue: true, assigneeUid: uid },
              })
            }
          />
        ))}
      </View>
    </Card>
  );
}
