import { type Client, fold } from '@studio/core';

import { allOf, type Read } from '../../data/cache';
import { useClients } from '../../data/clients';
import { useBookedClientIds } from '../../data/register/class-record';

/** An empty string means any. */
export type ClientFilter = Record<'term' | 'class' | 'tag', string>;

export const NO_FILTER: ClientFilter = { term: '', class: '', tag: '' };

export function useFilteredClients(search: string, filter: ClientFilter): Read<Client[]> {
  const clients = useClients(search);
  const byBooking = filter.term !== '' || filter.class !== '';
  const place = filter.class === '' ? { term_id: filter.term } : { class_id: filter.class };
  const booked = useBookedClientIds(byBooking ? place : undefined);
  const fits = ({ id, tags }: Client): boolean =>
    (!byBooking || booked.data?.has(id) === true) &&
    (filter.tag === '' || tags.map(fold).includes(fold(filter.tag)));
  const read = byBooking ? allOf({ clients, booked }) : clients;
  return { ...read, data: read.data && clients.data?.filter(fits) };
}
