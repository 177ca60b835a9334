import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { formatLongDate, formatWeekday } from '../domain/calendarDate';
import { makeStyles } from '../theme/makeStyles';
import { radii, spacing } from '../theme/metrics';

interface DayChartProps {
  /** `valueText` stands above the bar, and `description` is read out after the date. */
  days: { date: string; value: number; valueText: string; description: string }[];
  today: string;
  onPressDay?(date: string): void;
}

const MIN_BAR_HEIGHT = 10;
const MAX_BAR_HEIGHT = 42;

export function DayChart({ days, today, onPressDay }: DayChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...days.map((day) => day.value));
  return (
    <Card variant="summary" style={styles.chart}>
      {days.map(({ date, value, valueText, description }) => (
        <ScalePressable
          key={date}
          label={`${formatLongDate(date)}, ${description}`}
          disabled={value === 0 || !onPressDay}
          onPress={() => onPressDay?.(date)}
          style={styles.day}
        >
          {value > 0 && (
            <Text variant="badge" tabular maxFontSizeMultiplier={1.2}>
              {valueText}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              value > 0 && [
                styles.filledBar,
                { height: Math.max((MAX_BAR_HEIGHT * value) / maxValue, MIN_BAR_HEIGHT) },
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
