import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

function localNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
}

/** The origin at which a phone or browser reaches a server bound to this address. */
export function originOf({ address, port }: AddressInfo): string {
  const onEveryInterface = address === '0.0.0.0' || address === '::';
  const host = onEveryInterface ? (localNetworkAddress() ?? '127.0.0.1') : address;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
