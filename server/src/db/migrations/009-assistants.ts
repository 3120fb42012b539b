export const assistants = `
create table mcp_tokens (
  studio_id text not null references studios on delete cascade,
  id text not null,
  label text not null,
  token_hash text not null unique,
  scopes text not null,
  revoked boolean not null,
  last_used_at text,
  created_at text not null,
  primary key (studio_id, id)
);

create table message_previews (
  studio_id text not null references studios on delete cascade,
  id text not null,
  channel text not null,
  audience text not null,
  body text not null,
  recipient_count integer not null,
  expires_at text not null,
  primary key (studio_id, id)
);
`;
