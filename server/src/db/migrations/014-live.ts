export const live = `
create table recent_writes (
  studio_id text not null references studios on delete cascade,
  slot integer not null,
  revision bigint not null,
  footprint text not null,
  primary key (studio_id, slot)
);

create table orphaned_tokens (
  token_hash text primary key,
  orphaned_at text not null
);
`;
