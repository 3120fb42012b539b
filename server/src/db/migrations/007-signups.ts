export const signups = `
alter table clients add column had_sms_opt_in boolean not null default false;
alter table clients add column had_email_opt_in boolean not null default false;
alter table clients add column had_whatsapp_opt_in boolean not null default false;

create table personal_links (
  studio_id text not null,
  token_hash text not null,
  client_id text not null,
  form_id text not null,
  expires_at text not null,
  primary key (studio_id, token_hash),
  foreign key (studio_id, client_id) references clients on delete cascade,
  foreign key (studio_id, form_id) references forms on delete cascade
);
create index personal_links_by_expiry on personal_links (expires_at);

create table recent_submissions (
  studio_id text not null,
  client_id text not null,
  fingerprint text not null,
  expires_at text not null,
  primary key (studio_id, client_id),
  foreign key (studio_id, client_id) references clients on delete cascade
);

create table signup_requests (
  studio_id text not null,
  id text not null,
  client_id text not null,
  class_id text not null,
  session_id text,
  status text not null,
  was_full boolean not null,
  requested_at text not null,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade,
  foreign key (studio_id, class_id) references classes on delete cascade,
  foreign key (studio_id, session_id) references sessions on delete cascade
);
create unique index signup_requests_once
  on signup_requests (studio_id, client_id, (coalesce(session_id, class_id)));
create index signup_requests_by_age on signup_requests (studio_id, status, requested_at, id);
`;
