/** A web address as people read it, without `https://`. */
export function bareAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
