import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { installationOrigin } from '@/utils/config/installationOrigin';

export interface SessionAdapters {
  token: {
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    remove(): Promise<void>;
  };
  /** Where the installation with this domain ID answers, or `null` if the ID can name none. */
  originOf(domainId: string): string | null;
}

const TOKEN_KEY = 'sessionToken';

// Background work reads the token while the phone is locked, and it must not move to another phone.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionAdapters: SessionAdapters = {
  token: {
    read: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN),
    write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN),
    remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN),
  },
  originOf: (domainId) =>
    installationOrigin((Constants.expoConfig?.extra?.apiHost as string | undefined) ?? domainId),
};
