import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'sessionToken';

// iOS can launch the app while the phone is locked. A backup never carries the token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
