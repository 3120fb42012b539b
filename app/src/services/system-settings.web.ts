/** A web page cannot open the browser's settings, so the screen has to give directions. */
export function openSystemSettings(): Promise<boolean> {
  return Promise.resolve(false);
}
