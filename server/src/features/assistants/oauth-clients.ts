import { field } from '@studio/core';
import { attempt, isError } from 'lodash-es';
import { z } from 'zod';

import { isLoopback } from '../../loopback';
import { newSlug } from '../../secrets';

const BROWSER_SCHEMES = /^(about|blob|data|file|ftp|javascript|vbscript|wss?):$/;

/** An https address, this computer, or an installed app's own scheme. */
function isSafeReturn(uri: string): boolean {
  if (!URL.canParse(uri) || !/^[!-~]+$/.test(uri) || uri.includes('#')) return false;
  const { protocol, hostname } = new URL(uri);
  return protocol === 'http:' ? isLoopback(hostname) : !BROWSER_SCHEMES.test(protocol);
}

/** The part of RFC 7591's metadata that matters here. */
export const clientDetails = z.object({
  client_name: z
    .string()
    .overwrite((name) => name.slice(0, 60))
    .pipe(field.line(60))
    .default(''),
  redirect_uris: z
    .array(z.string().max(300).refine(isSafeReturn, 'Use https, loopback or a scheme of your own.'))
    .min(1)
    .max(5),
});
export type ClientDetails = z.output<typeof clientDetails>;

/**
 * Anyone may register anything, so a stored registration would prove nothing and could fill the
 * disk. A client's id carries its details instead.
 */
export function newClientId(details: ClientDetails): string {
  return Buffer.from(JSON.stringify({ ...details, nonce: newSlug() })).toString('base64url');
}

export function clientWithId(id: string): ClientDetails | undefined {
  const details = attempt(() =>
    clientDetails.parse(JSON.parse(Buffer.from(id, 'base64url').toString())),
  );
  return isError(details) ? undefined : details;
}

/** A program on her computer listens on whichever port is free (RFC 8252). */
export function mayReturnTo({ redirect_uris }: ClientDetails, uri: string): boolean {
  const portless = (address: string): string => address.replace(/^(http:\/\/[^/]+):\d+/, '$1');
  return isSafeReturn(uri) && redirect_uris.map(portless).includes(portless(uri));
}

/** Where the grant goes: the one thing about a client that it cannot make up. */
export function destinationOf(redirectUri: string): string {
  const { protocol, hostname } = new URL(redirectUri);
  return protocol === 'https:' && !isLoopback(hostname) ? hostname : 'an app on this device';
}
