/** An OAuth grant is a row of `mcp_tokens`, whose `token_hash` is its current access token. */
export const assistantSignIn = `
alter table mcp_tokens add column oauth_client text;
alter table mcp_tokens add column refresh_hash text;
alter table mcp_tokens add column expires_at text;
create unique index mcp_tokens_by_refresh on mcp_tokens (refresh_hash);

create table oauth_codes (
  studio_id text not null references studios on delete cascade,
  code_hash text not null primary key,
  oauth_client text not null,
  redirect_uri text not null,
  code_challenge text not null,
  scopes text not null,
  expires_at text not null
);
`;
