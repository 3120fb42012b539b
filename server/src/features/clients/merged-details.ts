import {
  type Channel,
  channels,
  CLIENT_LIMITS,
  detailFor,
  fold,
  fullName,
  type Named,
  squash,
} from '@studio/core';
import { compact, difference, uniq, uniqBy } from 'lodash-es';

import type { ClientRow } from '../../db/tables/clients';
import { invalid } from '../../refusal';
import { hasWithdrawn } from './consent-history';

type Detail = 'phone' | 'email';

function nameOf(kept: Named, other: Named): Named {
  const { first_name, last_name } = kept;
  if (last_name !== '') return { first_name, last_name };
  // A walk-in's whole name may be in the first box.
  const surname = ` ${other.last_name}`;
  return {
    first_name: fold(first_name).endsWith(` ${fold(surname)}`)
      ? first_name.slice(0, -surname.length)
      : first_name,
    last_name: other.last_name,
  };
}

/** The client who stays, as they will be. */
export function mergedDetails(kept: ClientRow, other: ClientRow): ClientRow {
  const both = [kept, other];
  const name = nameOf(kept, other);
  const details = { phone: kept.phone ?? other.phone, email: kept.email ?? other.email };
  const waiting = (detail: Detail): string[] =>
    difference(uniq(compact(both.map((each) => each[`pending_${detail}`]))), [
      details[detail] ?? '',
    ]);
  const pending = { phone: waiting('phone')[0] ?? null, email: waiting('email')[0] ?? null };

  const withdrew = (channel: Channel): boolean => both.some((each) => hasWithdrawn(each, channel));
  const consent = channels.flatMap((channel): [string, boolean][] => {
    const detail = detailFor(channel);
    const given = both.some(
      (each) => each[`${channel}_opt_in`] && each[detail] === details[detail],
    );
    return [
      [`${channel}_opt_in`, given && !withdrew(channel)],
      [`had_${channel}_opt_in`, given || withdrew(channel)],
    ];
  });
  const pending_opt_ins = channels.filter((channel) => {
    const detail = detailFor(channel);
    return both.some(
      (each) =>
        each.pending_opt_ins.includes(channel) && each[`pending_${detail}`] === pending[detail],
    );
  });

  const spare = (detail: Detail): string[] =>
    difference(compact([other[detail], ...waiting(detail).slice(1)]), [details[detail] ?? '']);
  const saysMore = !squash(fullName(name)).startsWith(squash(fullName(other)));
  const notes = compact([
    ...uniq([kept.notes, other.notes]),
    saysMore && `Also known as: ${fullName(other)}`,
    ...spare('phone').map((phone) => `Other phone: ${phone}`),
    ...spare('email').map((email) => `Other email: ${email}`),
  ]).join('\n');
  const tags = uniqBy([...kept.tags, ...other.tags], fold);
  if (notes.length > CLIENT_LIMITS.notes || tags.length > CLIENT_LIMITS.tags) {
    throw invalid({
      other_id: 'Their notes or tags are too many for one client. Remove some first.',
    });
  }

  return {
    ...kept,
    ...name,
    ...details,
    ...Object.fromEntries(consent),
    pending_phone: pending.phone,
    pending_email: pending.email,
    pending_opt_ins,
    notes,
    tags,
  };
}
