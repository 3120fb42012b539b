export const accounts = `
create table studios (
  id text primary key,
  owner_id text not null,
  owner_email text not null unique,
  password_hash text,
  name text not null,
  about text not null,
  accent text not null,
  timezone text not null,
  currency text not null,
  country text not null,
  onboarded boolean not null,
  public_slug text not null,
  public_enabled boolean not null,
  credit_balance integer not null check (credit_balance >= 0),
  revision bigint not null,
  created_at text not null
);

create table public_slugs (
  slug text primary key,
  studio_id text references studios on delete set null
);
create index public_slugs_by_studio on public_slugs (studio_id);

create table sign_in_tokens (
  token_hash text primary key,
  studio_id text not null references studios on delete cascade,
  last_used_at text not null
);
create index sign_in_tokens_by_studio on sign_in_tokens (studio_id);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at text not null
);

create table sign_in_attempts (
  id text primary key,
  email text not null,
  kind text not null,
  made_at text not null
);
create index sign_in_attempts_by_email on sign_in_attempts (email, kind, made_at);

create table idempotency_keys (
  studio_id text not null references studios on delete cascade,
  key text not null,
  fingerprint text not null,
  reply text not null,
  created_at text not null,
  primary key (studio_id, key)
);
create index idempotency_keys_by_age on idempotency_keys (created_at);
`;
