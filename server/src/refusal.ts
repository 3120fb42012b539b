import type { ErrorDetail } from '@studio/core';

/** A request the server understood and will not carry out. Throwing one undoes the write. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly detail: ErrorDetail,
    readonly headers: Record<string, string> = {},
  ) {
    super(detail.message);
  }
}

export function unauthorized(message: string): Refusal {
  return new Refusal(401, { code: 'unauthorized', message }, { 'www-authenticate': 'Bearer' });
}

/** Tells a phone to forget the studio. */
export function accountDeleted(): Refusal {
  const { status, detail, headers } = unauthorized('This account has been deleted.');
  return new Refusal(status, { ...detail, account_deleted: true }, headers);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `That ${thing} was not found.` });
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, { code, message });
}

export function invalid(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields)
    .map(([name, problem]) => `${name}: ${problem}`)
    .join(' ');
  return new Refusal(422, { code: 'invalid', message, fields });
}

export function tooLarge(message: string, limit: number): Refusal {
  return new Refusal(413, { code: 'too_large', message, limit });
}

export function rateLimited(message: string, limit: number, retryAfterMs: number): Refusal {
  const headers = { 'retry-after': String(Math.max(1, Math.ceil(retryAfterMs / 1000))) };
  return new Refusal(429, { code: 'rate_limited', message, limit }, headers);
}
