import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '../../test/render';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

async function renderPicker() {
  const onSelect = jest.fn();
  await renderScreen(() => (
    <NativeDatePicker value="2027-04-15" onSelect={onSelect} onDismiss={jest.fn()} />
  ));
  return { onSelect, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

it('opens on the local midnight of its date', async () => {
  const { picker } = await renderPicker();

  expect(picker.props.value).toEqual(new Date(2027, 3, 15));
});

it('reports the local date of a choice made late in the evening', async () => {
  const { onSelect, picker } = await renderPicker();

  fireEvent(picker, 'valueChange', {}, new Date(2027, 9, 15, 23, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['2027-10-15']]);
});
