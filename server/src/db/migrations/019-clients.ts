import type { Migration } from '../migration';

type Stored = Record<'studio_id' | 'id' | 'sort_name' | 'search_text' | 'tag_text', string>;

/** From the folded text of 0.1.0, which held the name, then the address and the number. */
function searchText({ sort_name, search_text, tag_text }: Stored): string {
  return [sort_name, ...search_text.slice(sort_name.length).split(' '), ...tag_text.split('\n')]
    .map((part) => part.replace(/[\s\p{Pd}'ʼ`.,()/+]/gu, ''))
    .filter((part) => part !== '')
    .join(' ');
}

export const oneRecord: Migration = async ({ db, run }) => {
  await run(`
    alter table clients add column merged_into text;
    create index clients_merged on clients (studio_id, merged_into) where merged_into is not null;
    alter table forms add column closed_at text;

    create table form_additions (
      studio_id text not null references studios on delete cascade,
      address_hash text not null,
      created_at text not null
    );
    create index form_additions_by_address on form_additions (studio_id, address_hash, created_at);
  `);

  const clients = await db
    .selectFrom('clients')
    .select(['studio_id', 'id', 'sort_name', 'search_text', 'tag_text'])
    .$castTo<Stored>()
    .execute();
  for (const client of clients) {
    await db
      .updateTable('clients')
      .set({ search_text: searchText(client) })
      .where('studio_id', '=', client.studio_id)
      .where('id', '=', client.id)
      .execute();
  }
};
