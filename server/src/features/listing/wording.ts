import type { Studio } from '@studio/core';

export type Policy = Pick<Studio, 'notice_hours' | 'make_ups_per_term'>;

/** What a client may expect when they cannot come, from the settings that decide it. */
export function cancellationPolicy({ notice_hours, make_ups_per_term }: Policy): string {
  const hours = `${notice_hours} ${notice_hours === 1 ? 'hour' : 'hours'}`;
  const notice = notice_hours === 0 ? 'before the class starts' : `at least ${hours} before`;
  const single = `Cancel a single class ${notice} and there is nothing to pay.`;
  return make_ups_per_term === 0
    ? `${single} Classes missed on a term place cannot be made up.`
    : `${single} With a term place, the same notice earns a make-up class, up to ${make_ups_per_term} a term.`;
}

/** The venue and its address on one line, as a map or a calendar looks it up. */
export function placeLine({ location, address }: { location: string; address: string }): string {
  const namesVenue = address.toLowerCase().includes(location.toLowerCase());
  return namesVenue ? address : [location, address].filter(Boolean).join(', ');
}

type Advice = Policy & Pick<Studio, 'good_to_know' | 'contact'>;

/** What holds for all of a studio's classes, as paragraphs of plain text. */
export function studioAdvice(studio: Advice): string[] {
  const { good_to_know, contact } = studio;
  return [good_to_know, cancellationPolicy(studio), contact && `Contact: ${contact}`].filter(
    Boolean,
  );
}
