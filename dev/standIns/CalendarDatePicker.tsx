import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

import type { DatePickerProps } from '../../src/platform/types';
import { darkColors, lightColors } from '../../src/theme/colors';

const VISIBLE_DAY_COUNT = 42;

function listVisibleDays(month: Date): Date[] {
  const firstDay = startOfWeek(startOfMonth(month));
  return Array.from({ length: VISIBLE_DAY_COUNT }, (_, index) => addDays(firstDay, index));
}

/** Stands in for the system's date picker, which a browser lacks. */
export function CalendarDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, onSelect, onDismiss } = props;
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const [month, setMonth] = useState(() => parseISO(value));
  const days = listVisibleDays(month);

  const renderMonthButton = (label: string, glyph: string, offset: number): ReactElement => (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => setMonth(addMonths(month, offset))}
      style={[styles.circle, { backgroundColor: colors.input }]}
    >
      <Text style={[styles.title, { color: colors.text }]}>{glyph}</Text>
    </Pressable>
  );

  const renderDay = (day: Date): ReactElement => {
    const date = format(day, 'yyyy-MM-dd');
    if (!isSameMonth(day, month)) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    const isDisabled = date < (minimumDate ?? date) || date > (maximumDate ?? date);
    const idleColor = isToday(day) ? colors.accentText : colors.text;
    return (
      <View key={date} style={styles.cell}>
        <Pressable
          role="button"
          aria-label={format(day, 'MMMM d, yyyy')}
          disabled={isDisabled}
          onPress={() => onSelect(date)}
          style={[
            styles.circle,
            isToday(day) && { backgroundColor: colors.accentBackground },
            isSelected && { backgroundColor: colors.primary },
            isDisabled && styles.disabled,
          ]}
        >
          <Text style={[styles.day, { color: isSelected ? colors.onPrimary : idleColor }]}>
            {day.getDate()}
          </Text>
        </Pressable>
      </View>
    );
  };

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          aria-label="Close calendar"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View testID="calendar" style={[styles.card, { backgroundColor: colors.surface }]}>
          <View style={styles.header}>
            <Text role="heading" style={[styles.title, styles.month, { color: colors.heading }]}>
              {format(month, 'MMMM yyyy')}
            </Text>
            {renderMonthButton('Previous month', '‹', -1)}
            {renderMonthButton('Next month', '›', 1)}
          </View>
          <View style={styles.grid}>
            {days.slice(0, 7).map((day) => (
              <Text key={day.getDay()} style={[styles.weekday, { color: colors.textSecondary }]}>
                {format(day, 'EEE').toUpperCase()}
              </Text>
            ))}
            {days.map(renderDay)}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  card: { width: '100%', maxWidth: 350, padding: 14, borderRadius: 28 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 14 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20 },
  month: { flex: 1, marginLeft: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: {
    width: '14.28%',
    marginBottom: 6,
    fontFamily: 'Inter_700Bold',
    fontSize: 11,
    textAlign: 'center',
  },
  cell: { width: '14.28%', height: 44, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
  day: { fontFamily: 'Inter_500Medium', fontSize: 16 },
  disabled: { opacity: 0.3 },
});
