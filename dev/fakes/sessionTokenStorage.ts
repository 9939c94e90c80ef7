import type { KeyValueStorage } from '@/services/appServices';
import type { SessionTokenStorage } from '@/services/sessionTokenStorage';

const TOKEN_KEY = 'dev/sessionToken';

/** Keeps the token unencrypted in `storage`. */
export function createFakeSessionTokenStorage(storage: KeyValueStorage): SessionTokenStorage {
  return {
    readToken: async () => (await storage.multiGet([TOKEN_KEY]))[0]?.[1] ?? null,
    writeToken: (token) => storage.multiSet([[TOKEN_KEY, token]]),
    deleteToken: () => storage.multiRemove([TOKEN_KEY]),
  };
}
