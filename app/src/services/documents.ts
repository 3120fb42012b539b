import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  /** The file as the multipart field `file`. */
  toUpload: () => FormData;
  /** Deletes the app's own copy. */
  discard: () => void;
}

/** Of any type, since Android's file providers give a CSV many. Undefined if she backs out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked) return undefined;
  const { uri, name, size = 0, mimeType: type = 'application/octet-stream', file } = picked;
  return {
    name,
    size,
    toUpload() {
      const body = new FormData();
      // Only a browser has `file`. React Native's FormData reads from the address as it sends.
      body.append('file', file ?? ({ uri, name, type } as unknown as Blob));
      return body;
    },
    discard() {
      if (file) URL.revokeObjectURL(uri);
      else if (new File(uri).exists) new File(uri).delete();
    },
  };
}
