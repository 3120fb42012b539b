import noop from 'lodash/noop';

import { copyText } from './clipboard';
import type { SharedFile, ShareOutcome } from './sharing.types';

export async function shareText(message: string): Promise<ShareOutcome> {
  if (!('share' in navigator)) {
    await copyText(message);
    return 'copied';
  }
  // Closing the sheet rejects, and is no failure.
  await navigator.share({ text: message }).catch(noop);
  return 'offered';
}

/** Downloads the file. */
export function shareFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href =
    typeof content === 'string'
      ? `data:${mimeType};${encoding === 'base64' ? 'base64' : 'charset=utf-8'},${encodeURIComponent(content)}`
      : URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
  return Promise.resolve();
}
