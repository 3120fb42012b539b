import type { IncomingMessage } from 'node:http';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i;
const FORWARDING_HEADER = /forward|^via$|-ip$|^x-original-|^cf-|^cdn-loop$/;

export function isLoopback(host: string): boolean {
  return LOOPBACK.test(host);
}

/** True when nothing in a request suggests that a proxy passed it on. */
export function isDirect({ headers, httpVersion }: IncomingMessage): boolean {
  const addresses = [`http://${headers.host ?? ''}`, headers.origin ?? []].flat();
  return (
    addresses.every((url) => URL.canParse(url) && isLoopback(new URL(url).hostname)) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name)) &&
    // Left to its defaults, nginx rewrites Host and adds no header, but speaks HTTP/1.0.
    httpVersion !== '1.0'
  );
}
