import type { DeviceModules, SocketFactory } from '../src/platform/types';

export function createFakeDevice(
  createSocket: SocketFactory,
  DatePicker: DeviceModules['DatePicker'] = () => null,
) {
  let storedToken: string | null = null;
  return {
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    crashReporter: { reportCrash: jest.fn() },
    createSocket,
    DatePicker,
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileSharer: { shareTextFile: jest.fn().mockResolvedValue(undefined) },
    deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    moveScreenReaderFocus: jest.fn(),
  } satisfies DeviceModules;
}
