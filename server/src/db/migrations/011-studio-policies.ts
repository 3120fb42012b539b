export const studioPolicies = `
alter table studios add column notice_hours integer not null default 24;
alter table studios add column make_ups_per_term integer not null default 2;
alter table studios add column self_booking text not null default 'ask';
alter table studios add column contact text not null default '';
alter table studios add column good_to_know text not null default '';
alter table studios add column how_to_pay text not null default '';
`;
