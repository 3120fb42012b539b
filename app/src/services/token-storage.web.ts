import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain, so the token lives in the page's own storage.
const KEY = 'session-token';

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export function saveToken(token: string): Promise<void> {
  return AsyncStorage.setItem(KEY, token);
}

export function forgetToken(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
