export const clientPages = `
alter table clients add column pending_opt_ins text not null default '[]';
alter table credit_ledger add column by_client boolean not null default false;
alter table credit_actions add column by_client boolean not null default false;
create index credit_actions_by_clients on credit_actions (studio_id, by_client, created_at);

create table client_links (
  token_hash text primary key,
  studio_id text not null,
  client_id text not null,
  foreign key (studio_id, client_id) references clients on delete cascade
);
create index client_links_by_client on client_links (studio_id, client_id);

create table notices (
  studio_id text not null,
  id text not null,
  client_id text not null,
  request_id text not null,
  kind text not null,
  news text not null,
  batch_id text,
  created_at text not null,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade
);
create unique index notices_by_request on notices (studio_id, request_id);
create index notices_by_age on notices (created_at);

create table status_pages (
  token_hash text primary key,
  studio_id text not null references studios on delete cascade,
  request_id text not null,
  class_id text not null,
  session_id text,
  price text not null,
  status text not null,
  expires_at text not null
);
create index status_pages_by_request on status_pages (studio_id, request_id);
create index status_pages_by_expiry on status_pages (expires_at);

create table client_changes (
  studio_id text not null,
  id text not null,
  client_id text not null,
  kind text not null,
  class_id text not null,
  session_id text,
  created_at text not null,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade,
  foreign key (studio_id, class_id) references classes on delete cascade,
  foreign key (studio_id, session_id) references sessions on delete cascade
);
create index client_changes_by_client on client_changes (studio_id, client_id);
create index client_changes_by_age on client_changes (created_at);
`;
