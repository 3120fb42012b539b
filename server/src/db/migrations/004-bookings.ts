export const bookings = `
create table bookings (
  studio_id text not null,
  id text not null,
  client_id text not null,
  term_id text not null,
  class_id text not null,
  session_id text,
  type text not null,
  status text not null,
  starts_on text,
  lost_session boolean not null,
  created_at text not null,
  cancelled_at text,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade,
  foreign key (studio_id, class_id) references classes on delete cascade,
  foreign key (studio_id, session_id) references sessions on delete cascade
);
create index bookings_by_client on bookings (studio_id, client_id, term_id);
create index bookings_by_term on bookings (studio_id, term_id, client_id);
create index bookings_by_class on bookings (studio_id, class_id, session_id, client_id);
create index bookings_by_session on bookings (studio_id, session_id) where session_id is not null;

create table packs (
  studio_id text not null,
  id text not null,
  client_id text not null,
  name text not null,
  sessions_total integer not null,
  sessions_left integer not null check (sessions_left between 0 and sessions_total),
  expires_on text,
  price bigint not null,
  created_at text not null,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade
);
create index packs_by_client on packs (studio_id, client_id);

create table attendance (
  studio_id text not null,
  id text not null,
  session_id text not null,
  client_id text not null,
  booking_id text not null,
  present boolean,
  pack_id text,
  marked_at text not null,
  primary key (studio_id, session_id, client_id),
  foreign key (studio_id, session_id) references sessions on delete cascade,
  foreign key (studio_id, booking_id) references bookings on delete cascade
);
create index attendance_by_client on attendance (studio_id, client_id);
create index attendance_by_booking on attendance (studio_id, booking_id);

create table purchases (
  studio_id text not null,
  id text not null,
  client_id text not null,
  type text not null,
  ref_id text not null,
  term_id text,
  amount bigint not null check (amount > 0),
  method text,
  paid_at text,
  created_at text not null,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade
);
create index purchases_by_ref on purchases (studio_id, ref_id, paid_at);
create index purchases_by_client on purchases (studio_id, client_id, created_at);
create index purchases_by_payment on purchases (studio_id, paid_at, amount);
`;
