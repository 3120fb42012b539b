export const waitingList = `
alter table signup_requests add column reason text;
`;
