import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '../domain/calendarDate';
import type { DatePickerProps } from '../platform/types';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

function toLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate === undefined ? undefined : parseCalendarDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : parseCalendarDate(maximumDate),
  };
}

/** The calendar also reports a turn of its month wheel, so a button confirms the date. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const [date, setDate] = useState(() => parseCalendarDate(props.value));
  return (
    <Sheet
      visible
      title="Choose a date"
      onClose={props.onDismiss}
      footer={<Button label="Done" onPress={() => props.onSelect(toCalendarDate(date))} />}
    >
      <DateTimePicker
        {...toLimits(props)}
        mode="date"
        display="inline"
        value={date}
        accentColor={colors.accentText}
        onValueChange={(_event, changedDate) => setDate(changedDate)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

/** The dialog opens again whenever a prop changes, so it gets those of the first render. */
function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const [dialog] = useState(() => (
    <DateTimePicker
      {...toLimits(props)}
      mode="date"
      value={parseCalendarDate(props.value)}
      onValueChange={(_event, date) => props.onSelect(toCalendarDate(date))}
      onDismiss={props.onDismiss}
    />
  ));
  return dialog;
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
