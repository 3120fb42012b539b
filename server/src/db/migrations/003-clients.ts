export const clients = `
create table clients (
  studio_id text not null references studios on delete cascade,
  id text not null,
  first_name text not null,
  last_name text not null,
  phone text,
  email text,
  whatsapp_opt_in boolean not null,
  sms_opt_in boolean not null,
  email_opt_in boolean not null,
  tags text not null,
  notes text not null,
  source text not null,
  pending_phone text,
  pending_email text,
  sort_name text not null,
  search_text text not null,
  tag_text text not null,
  created_at text not null,
  deleted_at text,
  primary key (studio_id, id)
);
create index clients_by_name on clients (studio_id, sort_name, id) where deleted_at is null;
create index clients_to_blank on clients (deleted_at) where deleted_at is not null and first_name <> '';

create table forms (
  studio_id text not null references studios on delete cascade,
  id text not null,
  title text not null,
  kind text not null,
  fields text not null,
  slug text not null unique,
  created_at text not null,
  primary key (studio_id, id)
);

create table form_responses (
  studio_id text not null,
  id text not null,
  form_id text not null,
  client_id text not null,
  title text not null,
  fields text not null,
  answers text not null,
  submitted_at text not null,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade
);
create index form_responses_by_client on form_responses (studio_id, client_id, submitted_at);
`;
