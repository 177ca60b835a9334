import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { formatDate, formatWeekday } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import type { Period } from '../../services/schedules';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';

interface PeriodListProps {
  title: string;
  periods: (Period & { hasJob?: boolean })[];
}

export function PeriodList({ title, periods }: PeriodListProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.list}>
      <Text variant="caption">{title}</Text>
      {periods.map((period) => (
        <View key={period.title} accessible style={styles.row}>
          <Text variant="label">{period.title}</Text>
          {period.hasJob ? (
            <Text variant="secondary">Created</Text>
          ) : (
            <Text variant="secondary" tabular color={period.dueDate < today ? 'danger' : undefined}>
              {formatWeekday(period.dueDate)}, {formatDate(period.dueDate, today)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: tones.neutral.background,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
