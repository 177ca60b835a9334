import { EXPO_CLI_PATH } from './paths';
import type { Command } from './ProcessGroup';

export function createExpoCommand(args: string[], env: Record<string, string> = {}): Command {
  return {
    name: 'expo',
    executable: process.execPath,
    args: [EXPO_CLI_PATH, ...args],
    // Nothing here needs Expo's servers or an Expo account.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  };
}
