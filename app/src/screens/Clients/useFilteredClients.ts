import { type Client, fold, type FollowUpReason } from '@studio/core';

import { allOf, type Read } from '../../data/cache';
import { useClients, useFollowUps } from '../../data/clients';
import { useBookedClientIds } from '../../data/register/class-record';

/** An empty string means any. */
export type ClientFilter = Record<'term' | 'class' | 'tag', string> & { need: FollowUpReason | '' };

export const NO_FILTER: ClientFilter = { need: '', term: '', class: '', tag: '' };

export function useFilteredClients(search: string, filter: ClientFilter): Read<Client[]> {
  const clients = useClients(search);
  const byBooking = filter.term !== '' || filter.class !== '';
  const place = filter.class === '' ? { term_id: filter.term } : { class_id: filter.class };
  const booked = useBookedClientIds(byBooking ? place : undefined);
  const followUps = useFollowUps(filter.need);
  const needing = filter.need === '' ? undefined : new Set(followUps.data?.client_ids);
  const fits = ({ id, tags }: Client): boolean =>
    (needing?.has(id) ?? true) &&
    (!byBooking || booked.data?.has(id) === true) &&
    (filter.tag === '' || tags.map(fold).includes(fold(filter.tag)));
  const read = allOf({ clients, ...(byBooking && { booked }), ...(needing && { followUps }) });
  return { ...read, data: read.data && clients.data?.filter(fits) };
}
