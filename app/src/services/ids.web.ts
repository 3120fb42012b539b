/** A version 4 UUID. Browsers offer `randomUUID` only on https, and a studio's Wi-Fi has none. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (kind, index: number) => {
    const digit = Number(random[index]) % 16;
    return (kind === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
