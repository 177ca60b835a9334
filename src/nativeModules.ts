import { AccessibilityInfo } from 'react-native';

import { NativeDatePicker } from './components/NativeDatePicker';
import { createNativeSocket } from './platform/createNativeSocket';
import { deleteTemporaryFiles, nativeFilePicker, nativeFileSharer } from './platform/nativeFiles';
import { secureTokenStorage } from './platform/secureTokenStorage';
import type { DeviceModules } from './platform/types';

/** Every device module of a phone except the crash reporter, which depends on the build. */
export const nativeModules: Omit<DeviceModules, 'crashReporter'> = {
  tokenStorage: secureTokenStorage,
  createSocket: createNativeSocket,
  DatePicker: NativeDatePicker,
  filePicker: nativeFilePicker,
  fileSharer: nativeFileSharer,
  deleteTemporaryFiles,
  moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
