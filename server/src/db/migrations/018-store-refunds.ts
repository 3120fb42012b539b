/** A store can refund a transaction that no studio has shown yet, so `credited_to` may be null. */
export const storeRefunds = `
create table transactions_with_refunds (
  store text not null,
  transaction_id text not null,
  order_id text,
  credited_to text,
  credits integer not null default 0,
  refunded integer not null default 0,
  created_at text not null,
  primary key (store, transaction_id)
);
insert into transactions_with_refunds (store, transaction_id, credited_to, credits, created_at)
  select store, transaction_id, credited_to, credits, created_at from store_transactions;
drop table store_transactions;
alter table transactions_with_refunds rename to store_transactions;
create index store_transactions_by_studio on store_transactions (credited_to);

create table store_refund_notices (
  store text not null,
  notice_id text not null,
  transaction_id text not null,
  share integer not null,
  signed_at text not null,
  primary key (store, notice_id)
);
create index store_refund_notices_by_transaction on store_refund_notices (store, transaction_id);

create index credit_actions_by_cause on credit_actions (studio_id, cause, created_at);
create index credit_actions_by_time on credit_actions (studio_id, created_at, first_seq);

alter table terms add column runs_from text;
update terms set runs_from = start_date where status <> 'draft';
`;
