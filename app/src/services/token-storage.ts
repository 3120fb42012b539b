import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function saveToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function forgetToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY);
}
