/** Browsers offer `randomUUID` only on https, but name every object URL with a random UUID. */
export function newId(): string {
  const url = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(url);
  return url.slice(url.lastIndexOf('/') + 1);
}
