import type { ErrorDetail, SheetPreview } from '@studio/core';

interface Caller {
  url: string;
  token: string;
}

/** Uploads a file for a preview, and throws a refusal as `apiCaller` does. */
export async function previewFile(
  { url, token }: Caller,
  content: string | Uint8Array,
  { name = 'clients.csv', query = '' } = {},
): Promise<SheetPreview> {
  const body = new FormData();
  body.set('file', new Blob([Buffer.from(content)]), name);
  const response = await fetch(`${url}/clients/import-file?${query}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  if (response.ok) return (await response.json()) as SheetPreview;
  const { error } = (await response.json()) as { error: ErrorDetail };
  throw Object.assign(new Error(), error, { status: response.status });
}
