const timetable = `
alter table classes add column date text;
alter table classes add column listed boolean not null default true;
alter table classes add column description text not null default '';
alter table classes add column address text not null default '';

alter table sessions add column held_count integer not null default 0;
alter table sessions add column compensation text;
drop index sessions_to_come;
create index sessions_to_come on sessions
  (studio_id, class_id, starts_at, date, cancelled_by, capacity, booked_count, held_count);

alter table terms add column closed_by text;
alter table terms add column copied_from text;
`;

/** Only its session is a foreign key of a seat: checking more would slow a large enrolment. */
const tables = `
create table seats (
  studio_id text not null,
  session_id text not null,
  client_id text not null,
  state text not null,
  booking_id text,
  request_id text,
  primary key (studio_id, session_id, client_id),
  foreign key (studio_id, session_id) references sessions on delete cascade
);
create index seats_by_client on seats (studio_id, client_id);
create index seats_by_request on seats (studio_id, request_id) where request_id is not null;

create table make_ups (
  studio_id text not null,
  id text not null,
  client_id text not null,
  session_id text not null,
  reason text not null,
  booking_id text,
  exchanged_at text,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade,
  foreign key (studio_id, session_id) references sessions on delete cascade
);
create index make_ups_by_client on make_ups (studio_id, client_id);
create index make_ups_by_session on make_ups (studio_id, session_id);
create index make_ups_by_booking on make_ups (studio_id, booking_id);
alter table bookings add column make_up_id text;

create table lost_bookings (
  studio_id text not null,
  session_id text not null,
  booking_id text not null,
  status text not null,
  primary key (studio_id, session_id, booking_id),
  foreign key (studio_id, session_id) references sessions on delete cascade
);
`;

/** Seats as 0.1.0 worked them out: where bookings overlap, a term place wins, then a live one. */
const history = `
insert into seats (studio_id, session_id, client_id, state, booking_id)
select studio_id, session_id, client_id, 'booked', booking_id from (
  select s.studio_id, s.id as session_id, b.client_id, b.id as booking_id,
    row_number() over (
      partition by s.studio_id, s.id, b.client_id
      order by b.type = 'term' desc, b.status = 'booked' desc, b.created_at, b.id
    ) as standing
  from sessions s
  join bookings b on b.studio_id = s.studio_id and b.class_id = s.class_id
  where case when b.type = 'term'
    then coalesce(b.starts_on, s.date) <= s.date and coalesce(b.cancelled_at, s.starts_at) >= s.starts_at
    else b.status = 'booked' and b.session_id = s.id end
) claims where standing = 1;

update sessions set booked_count =
  (select count(*) from seats where seats.studio_id = sessions.studio_id and session_id = sessions.id);

insert into lost_bookings (studio_id, session_id, booking_id, status)
select b.studio_id, b.session_id, b.id, 'booked' from bookings b
join sessions s on s.studio_id = b.studio_id and s.id = b.session_id
where b.lost_session and s.cancelled_by is not null;

update terms set closed_by = case
  when end_date > cast(current_date as varchar) or 'instructor' = (
    select cancelled_by from sessions s where s.studio_id = terms.studio_id and s.term_id = terms.id
    order by s.starts_at desc limit 1
  ) then 'instructor' else 'last_day' end
where status = 'closed';
`;

export const seats = timetable + tables + history;
