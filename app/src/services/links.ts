import { openBrowserAsync } from 'expo-web-browser';

export async function openWebLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}
