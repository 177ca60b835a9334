import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate, formatWeekday } from '../../domain/calendarDate';
import { useDevice } from '../../platform/DeviceContext';
import { Calendar, CloseCircle } from '../icons';
import { InputButton } from '../InputButton';
import type { FormFieldProps } from './Field';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

interface DateFieldProps extends FormFieldProps {
  /** The firm's current date. The picker opens on it while the field is empty. */
  today: string;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  clearable?: boolean;
  onChange?(date: string | null): void;
}

function formatFieldDate(date: string, today: string): string {
  return date === today
    ? `Today, ${formatDate(date, today)}`
    : `${formatWeekday(date)}, ${formatDate(date)}`;
}

export function DateField({
  today,
  placeholder = 'Choose a date',
  minimumDate,
  maximumDate,
  clearable = false,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const { value, setValue } = useFormField<string | null>(fieldProps.name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // iOS does not report that it moved to `minimumDate`, so Done would confirm the earlier date.
  const preferredDate = value || today;
  const pickerDate = minimumDate && minimumDate > preferredDate ? minimumDate : preferredDate;

  function selectDate(date: string | null): void {
    setIsPickerOpen(false);
    setValue(date);
    onChange?.(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value && formatFieldDate(value, today)}
        placeholder={placeholder}
        trailing={
          clearable && value ? (
            <InputButton icon={CloseCircle} label="Clear date" onPress={() => selectDate(null)} />
          ) : null
        }
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DatePicker
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
