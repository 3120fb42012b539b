import { Linking } from 'react-native';

/** Each rejects on a device with no app for the job. */
export async function dial(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}

export async function writeTo(email: string): Promise<void> {
  await Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
}
