export const messages = `
create table message_batches (
  studio_id text not null references studios on delete cascade,
  id text not null,
  channel text not null,
  route text not null,
  body text not null,
  audience text not null,
  audience_name text not null,
  recipient_count integer not null,
  created_at text not null,
  primary key (studio_id, id)
);
create index message_batches_by_time on message_batches (studio_id, created_at, id);

create table message_deliveries (
  studio_id text not null,
  id text primary key,
  batch_id text not null,
  client_id text not null,
  channel text not null,
  address text,
  body text not null,
  status text not null,
  provider_id text,
  error text,
  attempts integer not null,
  due_at text,
  unsubscribe_token text unique,
  foreign key (studio_id, batch_id) references message_batches on delete cascade,
  foreign key (studio_id, client_id) references clients on delete cascade
);
create index message_deliveries_by_batch on message_deliveries (studio_id, batch_id, status);
create index message_deliveries_by_client on message_deliveries (studio_id, client_id);
create index message_deliveries_due on message_deliveries (channel, due_at) where due_at is not null;
`;
