import { createHash, randomBytes } from 'node:crypto';

/** An unguessable value that is safe in a header or a path. */
export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A short random name for a public link. */
export function newSlug(): string {
  return randomBytes(6).toString('hex');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
