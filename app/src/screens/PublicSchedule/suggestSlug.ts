import { FIRST_STUDIO_DETAILS, fold, type Studio, studioChanges } from '@studio/core';

const RANDOM_SLUG = /^studio-[0-9a-f]{12}$/;
const SHORT_ENOUGH = 40;

/** A link made from the studio's name, for as long as it has the random one it started with. */
export function suggestSlug({
  name,
  public_slug,
}: Pick<Studio, 'name' | 'public_slug'>): string | undefined {
  if (!RANDOM_SLUG.test(public_slug) || name === FIRST_STUDIO_DETAILS.name) return undefined;
  const words = fold(name).replace(/[^a-z0-9']+/g, ' ');
  return studioChanges.shape.public_slug.safeParse(words.slice(0, SHORT_ENOUGH)).data;
}
