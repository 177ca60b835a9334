import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { formatLongDate, formatWeekday } from '../../domain/calendarDate';
import { formatCount } from '../../domain/plural';
import type { Dashboard } from '../../services/dashboard';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';

interface WeekChartProps {
  days: Dashboard['dueByDay'];
  today: string;
  onPressDay(date: string): void;
}

const MIN_BAR_HEIGHT = 10;
const MAX_BAR_HEIGHT = 42;

export function WeekChart({ days, today, onPressDay }: WeekChartProps): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(...days.map((day) => day.count));
  return (
    <Card variant="summary" style={styles.chart}>
      {days.map(({ date, count }) => (
        <ScalePressable
          key={date}
          label={`${formatLongDate(date)}, ${formatCount(count, 'job')} due`}
          disabled={count === 0}
          onPress={() => onPressDay(date)}
          style={styles.day}
        >
          {count > 0 && (
            <Text variant="badge" tabular maxFontSizeMultiplier={1.2}>
              {count}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              count > 0 && [
                styles.filledBar,
                { height: Math.max((MAX_BAR_HEIGHT * count) / maxCount, MIN_BAR_HEIGHT) },
              ],
            ]}
          />
          <Text
            variant="tiny"
            color={date === today ? 'accentText' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {date === today ? 'Today' : formatWeekday(date)}
          </Text>
        </ScalePressable>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  day: { flex: 1, minHeight: 44, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { width: 22, height: 4, borderRadius: radii.small, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accent },
  weekday: { marginTop: spacing.xs },
}));
