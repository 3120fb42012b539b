import type { ListedSession, Listing } from '../../features/listing/listing';
import type { PhotoFormat } from '../../features/listing/photo';
import { waysSold } from '../../features/listing/ways-sold';

export function schedulePath({ studio }: Listing): string {
  return `/public/${studio.public_slug}`;
}

export function sessionPath(listing: Listing, sessionId: string): string {
  return `${schedulePath(listing)}/sessions/${sessionId}`;
}

export function photoPath(listing: Listing, format: PhotoFormat): string | null {
  return listing.photo_id && `${schedulePath(listing)}/photos/${listing.photo_id}.${format}`;
}

/** It opens the phone's map app where that claims the link. Nothing is loaded until it is tapped. */
export function mapUrl(place: string): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(place)}`;
}

export function signupPath(listing: Listing): string {
  return `/f/${listing.signup_form_slug}`;
}

export function termSignupPath(listing: Listing, classId: string): string {
  return `${signupPath(listing)}?class=${classId}`;
}

/** The form offers a session together with its whole term. */
export function sessionSignupPath(listing: Listing, session: ListedSession): string {
  return waysSold(session).bySession
    ? `${signupPath(listing)}?session=${session.id}`
    : termSignupPath(listing, session.class_id);
}
