import { CLIENT_LIMITS, fold, type Named } from '@studio/core';
import { compact, uniqBy } from 'lodash-es';

/** Without what a database cannot store, such as half of an emoji left by a cut. */
function storable(text: string): string {
  return text.replace(/[\0\p{Surrogate}]+/gu, ' ');
}

export function tidy(text: string | null | undefined): string {
  return storable(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

interface Texts extends Named {
  tags: string[];
  notes: string;
}

/** Imported text cut to a client's limits, so that one long cell refuses nobody. */
export function fitted(given: Texts): { fields: Texts; cut: ('name' | 'tags' | 'notes')[] } {
  const { name, tag, tags: mostTags, notes: mostNotes } = CLIENT_LIMITS;
  const [first, last] = [tidy(given.first_name), tidy(given.last_name)];
  const tags = uniqBy(compact(given.tags.map(tidy)), fold);
  const notes = given.notes.replace(/\r\n?/g, '\n').trim();
  return {
    fields: {
      first_name: tidy(first.slice(0, name)),
      last_name: tidy(last.slice(0, name)),
      tags: tags.slice(0, mostTags).map((each) => tidy(each.slice(0, tag))),
      notes: storable(notes.slice(0, mostNotes)).trim(),
    },
    cut: compact([
      Math.max(first.length, last.length) > name && 'name',
      (tags.length > mostTags || tags.some((each) => each.length > tag)) && 'tags',
      notes.length > mostNotes && 'notes',
    ] as const),
  };
}
