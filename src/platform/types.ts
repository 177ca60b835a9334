import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  reportCrash(error: Error): void;
}

/** Opens `url`, passing `token` in the Authorization header of the handshake. */
export type SocketFactory = (url: string, token: string) => WebSocket;

/** Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

export interface PickedFile {
  name: string;
  byteCount: number | undefined;
  appendToForm(form: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}

export interface FileSharer {
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

/** The modules that differ between a release build, Expo Go, the preview and tests. */
export interface DeviceModules {
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  createSocket: SocketFactory;
  /** Shows itself for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  /** Deletes the app's copies of picked and shared files. A picked file can hold full tax IDs. */
  deleteTemporaryFiles(): Promise<void>;
  moveScreenReaderFocus(element: HostInstance): void;
}
