import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, ShareOutcome } from './sharing.types';

/** Offers a link or a few words to other apps. expo-sharing takes only files on Android. */
export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function shareFile({
  name,
  mimeType,
  content,
  encoding = 'utf8',
}: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}.]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}
