export const credits = `
create table credit_ledger (
  studio_id text not null references studios on delete cascade,
  seq integer not null,
  id text not null,
  delta integer not null,
  reason text not null,
  term_id text,
  client_id text,
  store_txn_id text,
  balance_after integer not null check (balance_after >= 0),
  created_at text not null,
  primary key (studio_id, seq)
);
create index credit_ledger_by_client on credit_ledger (studio_id, term_id, client_id, seq);

create table credit_actions (
  studio_id text not null references studios on delete cascade,
  first_seq integer not null,
  last_seq integer not null,
  cause text not null,
  term_id text,
  delta integer not null,
  balance_after integer not null,
  created_at text not null,
  primary key (studio_id, first_seq)
);

create table credit_term_totals (
  studio_id text not null,
  term_id text not null,
  charged integer not null,
  refunded integer not null,
  primary key (studio_id, term_id),
  foreign key (studio_id, term_id) references terms on delete cascade
);
`;
