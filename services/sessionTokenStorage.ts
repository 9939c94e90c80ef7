import * as SecureStore from 'expo-secure-store';

export interface SessionTokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'dueout.sessionToken';

// The background refresh runs while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionTokenStorage: SessionTokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
