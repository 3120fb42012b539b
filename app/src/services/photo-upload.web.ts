export async function photoUpload(uri: string): Promise<FormData> {
  const body = new FormData();
  body.append('image', await (await fetch(uri)).blob(), 'form.jpg');
  return body;
}

export function discardPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
