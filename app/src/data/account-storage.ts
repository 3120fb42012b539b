import AsyncStorage from '@react-native-async-storage/async-storage';

/** The AsyncStorage key for something of one account's. Signing out removes it. */
export function accountKey(accountId: string, name: string): string {
  return `account/${accountId}/${name}`;
}

export async function keysStartingWith(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeAccountData(accountId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysStartingWith(accountKey(accountId, '')));
}
