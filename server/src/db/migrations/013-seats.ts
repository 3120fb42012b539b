export const seats = `
alter table classes add column date text;
alter table classes add column listed boolean not null default true;
alter table classes add column description text not null default '';
alter table classes add column address text not null default '';
`;
