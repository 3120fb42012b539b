import { isAvailableAsync, requestReview } from 'expo-store-review';

/** The store decides whether its dialog really shows. A browser has none. */
export async function askForStoreReview(): Promise<void> {
  if (await isAvailableAsync()) await requestReview();
}
