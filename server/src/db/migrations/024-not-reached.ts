export const notReached = `
alter table message_batches add column reusable_body text not null default '';
update message_batches set reusable_body = body;
alter table message_batches add column resend_of text;
create index message_batches_resent on message_batches (studio_id, resend_of) where resend_of is not null;

create table message_exclusions (
  studio_id text not null,
  batch_id text not null,
  client_id text not null,
  reason text not null,
  foreign key (studio_id, batch_id) references message_batches on delete cascade,
  foreign key (studio_id, client_id) references clients on delete cascade
);
create index message_exclusions_by_batch on message_exclusions (studio_id, batch_id);
create index message_exclusions_by_client on message_exclusions (studio_id, client_id);

create index message_deliveries_turns on message_deliveries (channel, studio_id, due_at) where due_at is not null;
`;
