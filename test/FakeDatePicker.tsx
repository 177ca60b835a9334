import { TextInput } from 'react-native';

import type { DatePickerProps } from '../src/platform/types';

/** Choose a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-04-15')`. */
export function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onSelect} />;
}
