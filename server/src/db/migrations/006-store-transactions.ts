/** No foreign key: a row outlives its studio, so a receipt cannot be used again by a new account. */
export const storeTransactions = `
create table store_transactions (
  store text not null,
  transaction_id text not null,
  credited_to text not null,
  credits integer not null,
  created_at text not null,
  primary key (store, transaction_id)
);
`;
