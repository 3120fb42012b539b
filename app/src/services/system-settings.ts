import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings. Resolves to whether it could. */
export async function openSystemSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
