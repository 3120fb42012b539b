import type { Listing } from './listing';

export function schedulePath({ studio }: Listing): string {
  return `/public/${studio.public_slug}`;
}

export function sessionPath(listing: Listing, sessionId: string): string {
  return `${schedulePath(listing)}/sessions/${sessionId}`;
}

/** The form offers a session together with its whole term, or a class's term place alone. */
export function signupPath(
  listing: Listing,
  target?: { session: string } | { class: string },
): string {
  const form = `/f/${listing.signup_form_slug}`;
  if (!target) return form;
  return 'session' in target
    ? `${form}?session=${target.session}`
    : `${form}?class=${target.class}`;
}
