import type { DeviceModules, PickedFile } from '../../src/platform/types';
import { CalendarDatePicker } from './CalendarDatePicker';
import { consoleCrashReporter } from './consoleCrashReporter';

const TOKEN_KEY = 'tickbook.token';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

const downloadTextFile: DeviceModules['fileSharer']['shareTextFile'] = async (file) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
};

export const previewDevice: DeviceModules = {
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  crashReporter: consoleCrashReporter,
  // A browser cannot set handshake headers. The proxy moves the token into Authorization.
  createSocket: (url, token) => new WebSocket(`${url}?token=${token}`),
  DatePicker: CalendarDatePicker,
  filePicker: { pickFile },
  fileSharer: { shareTextFile: downloadTextFile },
  deleteTemporaryFiles: async () => undefined,
  moveScreenReaderFocus: () => undefined,
};
