import type { Migration } from '../migration';

/** A request no longer hangs on its class or session, so that it can outlive them and be answered. */
export const waitingList: Migration = async ({ run, rebuild }) => {
  await run('drop index signup_requests_once');
  await rebuild(
    'signup_requests',
    `studio_id text not null,
    id text not null,
    client_id text not null,
    class_id text not null,
    session_id text,
    status text not null,
    was_full boolean not null,
    requested_at text not null,
    term_id text not null default '',
    name text not null default '',
    date text,
    start_time text not null default '',
    pays_with text,
    reply_by text,
    reason text,
    stage text,
    offered_at text,
    told_at text,
    expires_at text,
    due_at text,
    primary key (studio_id, id),
    foreign key (studio_id, client_id) references clients on delete cascade`,
  );
  await run(`
    update signup_requests set (term_id, name, start_time) = (
      select term_id, name, start_time from classes
      where classes.studio_id = signup_requests.studio_id and classes.id = class_id);
    update signup_requests set (name, date, start_time) = (
      select name, date, start_time from sessions
      where sessions.studio_id = signup_requests.studio_id and sessions.id = session_id)
    where session_id is not null;
    update signup_requests set status = 'declined' where status = 'pending' and exists (
      select 1 from clients
      where clients.studio_id = signup_requests.studio_id and clients.id = client_id
        and deleted_at is not null);
    update signup_requests set reason = 'instructor' where status = 'declined';
    update signup_requests set due_at = requested_at where status = 'pending';

    create unique index signup_requests_once
      on signup_requests (studio_id, client_id, (coalesce(session_id, class_id)))
      where status = 'pending';
    create index signup_requests_by_client on signup_requests (studio_id, client_id);
    create index signup_requests_by_class on signup_requests (studio_id, class_id, status, requested_at);
    create index signup_requests_due on signup_requests (due_at) where due_at is not null`);
};
