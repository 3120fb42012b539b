import type { Migration } from '../migration';

export const leanerIndexes: Migration = async ({ engine, run }) => {
  // A new booking's seats go at the end of this index. By client, they were spread all through it.
  await run(`
    drop index seats_by_client;
    create index seats_by_booking on seats (studio_id, booking_id);

    drop index sessions_to_come;

    drop index account_entries_by_ref;
    create index account_entries_by_ref on account_entries (studio_id, ref_id, client_id)
      where ref_id is not null`);

  // A search then reads only the rows that match. PostgreSQL limits the length of an index's entry.
  if (engine === 'sqlite') {
    await run(`
      drop index clients_by_name;
      create index clients_by_name on clients (studio_id, sort_name, id, search_text)
        where deleted_at is null`);
  }
};
