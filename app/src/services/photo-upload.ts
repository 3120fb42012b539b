import { File } from 'expo-file-system';

/** React Native's FormData reads the file from its address as it sends. */
export function photoUpload(uri: string): Promise<FormData> {
  const body = new FormData();
  body.append('image', { uri, name: 'form.jpg', type: 'image/jpeg' } as unknown as Blob);
  return Promise.resolve(body);
}

export function discardPhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
