import { TextInput } from 'react-native';

import type { DatePickerProps, DeviceModules, SocketFactory } from '../src/platform/types';

/** Choose a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-04-15')`. */
function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onSelect} />;
}

export function createFakeDevice(createSocket: SocketFactory) {
  let storedToken: string | null = null;
  return {
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    crashReporter: { reportCrash: jest.fn() },
    createSocket,
    DatePicker: FakeDatePicker,
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileSharer: { shareTextFile: jest.fn().mockResolvedValue(undefined) },
  } satisfies DeviceModules;
}
