/** Holds all that the public schedule counts, so a class's later sessions are never read. */
export const sessionsToCome = `
create index sessions_to_come
  on sessions (studio_id, class_id, starts_at, date, cancelled_by, capacity, booked_count);
`;
