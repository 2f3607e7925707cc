import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { installationOrigin } from '@/utils/config/installationOrigin';

/** One value in the system's secure storage. */
export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

export interface SessionAdapters {
  token: Secret;
  /** The sessions that were left here, and that the server has yet to end. */
  revocations: Secret;
  /** Where the installation with this domain ID answers, or `null` if the ID can name none. */
  originOf(domainId: string): string | null;
}

// Background work reads the token while the phone is locked, and it must not move to another phone.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secret = (key: string): Secret => ({
  read: () => SecureStore.getItemAsync(key, KEYCHAIN),
  write: (value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  remove: () => SecureStore.deleteItemAsync(key, KEYCHAIN),
});

export const sessionAdapters: SessionAdapters = {
  token: secret('sessionToken'),
  revocations: secret('revocations'),
  originOf: (domainId) =>
    installationOrigin((Constants.expoConfig?.extra?.apiHost as string | undefined) ?? domainId),
};
