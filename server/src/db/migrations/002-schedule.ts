export const schedule = `
create table terms (
  studio_id text not null references studios on delete cascade,
  id text not null,
  name text not null,
  start_date text not null,
  end_date text not null,
  exclusion_dates text not null,
  status text not null,
  primary key (studio_id, id)
);
create index terms_to_close on terms (end_date) where status = 'active';

create table classes (
  studio_id text not null,
  id text not null,
  term_id text not null,
  name text not null,
  weekday integer not null,
  start_time text not null,
  duration_min integer not null,
  capacity integer not null,
  drop_in_price bigint not null,
  term_price bigint not null,
  location text not null,
  generated boolean not null,
  ended boolean not null,
  primary key (studio_id, id),
  foreign key (studio_id, term_id) references terms on delete cascade
);
create index classes_by_term on classes (studio_id, term_id);

create table sessions (
  studio_id text not null,
  id text not null,
  class_id text not null,
  term_id text not null,
  week text not null,
  date text not null,
  start_time text not null,
  starts_at text not null,
  duration_min integer not null,
  name text not null,
  location text not null,
  capacity integer not null,
  drop_in_price bigint not null,
  booked_count integer not null,
  cancelled_by text,
  moved_from text,
  relocated boolean not null,
  sequence integer not null,
  updated_at text not null,
  primary key (studio_id, id),
  unique (studio_id, class_id, week),
  foreign key (studio_id, class_id) references classes on delete cascade
);
create index sessions_by_date on sessions (studio_id, date, start_time, id);
create index sessions_by_term on sessions (studio_id, term_id, date, start_time, id);
`;
