import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatLongDate, formatWeekday } from '../domain/calendarDate';
import { makeStyles } from '../theme/makeStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { ActionSheet } from './ActionSheet';
import { Card } from './Card';
import { Calendar } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface Day {
  date: string;
  value: number;
  /** Stands above the bar. */
  valueText: string;
  /** Is read out after the date. */
  description: string;
}

interface DayChartProps {
  days: Day[];
  today: string;
  /** Called only for a day with a value. */
  onPressDay?(date: string): void;
}

const MIN_BAR_HEIGHT = 10;
const MAX_BAR_HEIGHT = 42;

function describeDay({ date, description }: Day): string {
  return `${formatLongDate(date)}, ${description}`;
}

function DayBar({
  day: { date, value, valueText },
  maxValue,
  isToday,
}: {
  day: Day;
  maxValue: number;
  isToday: boolean;
}): ReactElement {
  const styles = useStyles();
  const height = Math.max((MAX_BAR_HEIGHT * value) / maxValue, MIN_BAR_HEIGHT);
  return (
    <>
      {value > 0 && (
        <Text variant="badge" tabular maxFontSizeMultiplier={1.2}>
          {valueText}
        </Text>
      )}
      <View style={[styles.bar, value > 0 && [styles.filledBar, { height }]]} />
      <Text
        variant="tiny"
        color={isToday ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.weekday}
      >
        {isToday ? 'Today' : formatWeekday(date)}
      </Text>
    </>
  );
}

/** In a window too narrow for a touch target per day, the whole chart opens a list of its days. */
export function DayChart({ days, today, onPressDay }: DayChartProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const maxValue = Math.max(...days.map((day) => day.value));
  const daysWithValue = days.filter((day) => day.value > 0);
  const dayWidth = Math.round((width - 2 * spacing.screen) / days.length);
  const hasDayButtons = onPressDay !== undefined && dayWidth >= sizes.touchTarget;

  const bars = days.map((day) => {
    const bar = <DayBar day={day} maxValue={maxValue} isToday={day.date === today} />;
    return hasDayButtons && day.value > 0 ? (
      <ScalePressable
        key={day.date}
        label={describeDay(day)}
        onPress={() => onPressDay(day.date)}
        style={[styles.day, styles.dayButton]}
      >
        {bar}
      </ScalePressable>
    ) : (
      <View key={day.date} accessible aria-label={describeDay(day)} style={styles.day}>
        {bar}
      </View>
    );
  });

  if (hasDayButtons || !onPressDay || daysWithValue.length === 0) {
    return (
      <Card variant="summary" style={[styles.chart, hasDayButtons && styles.unpadded]}>
        {bars}
      </Card>
    );
  }
  return (
    <>
      <Card
        variant="summary"
        label={daysWithValue.map(describeDay).join('. ')}
        onPress={() => setIsChoosingDay(true)}
        style={styles.chart}
      >
        {bars}
      </Card>
      <ActionSheet
        visible={isChoosingDay}
        onClose={() => setIsChoosingDay(false)}
        title="Choose a day"
        actions={daysWithValue.map(({ date, description }) => ({
          label: formatLongDate(date),
          description,
          icon: Calendar,
          onPress: () => onPressDay(date),
        }))}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm, paddingVertical: 0 },
  unpadded: { paddingHorizontal: 0 },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: spacing.md,
  },
  dayButton: { minWidth: sizes.touchTarget },
  bar: { width: 22, height: 4, borderRadius: radii.small, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accent },
  weekday: { marginTop: spacing.xs },
}));
