import { bookingApi, type Client, fold } from '@studio/core';

import { allOf, type Read, useReadAll } from '../../data/cache';
import { useClients } from '../../data/clients';

/** An empty string means any. */
export type ClientFilter = Record<'term' | 'class' | 'tag', string>;

export const NO_FILTER: ClientFilter = { term: '', class: '', tag: '' };

/** Search and tags work on the phone. Who is in a term or class comes from the server. */
export function useFilteredClients(search: string, filter: ClientFilter): Read<Client[]> {
  const clients = useClients(search);
  const byBooking = filter.term !== '' || filter.class !== '';
  const place = filter.class === '' ? { term_id: filter.term } : { class_id: filter.class };
  const bookings = useReadAll(
    bookingApi.list,
    { query: { ...place, status: 'booked' } },
    { enabled: byBooking },
  );
  const booked = new Set(bookings.data?.map(({ client_id }) => client_id));
  const fits = ({ id, tags }: Client): boolean =>
    (!byBooking || booked.has(id)) &&
    (filter.tag === '' || tags.map(fold).includes(fold(filter.tag)));
  const read = byBooking ? allOf({ clients, bookings }) : clients;
  return { ...read, data: read.data && clients.data?.filter(fits) };
}
