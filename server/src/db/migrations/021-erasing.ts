export const erasing = `
alter table studios add column erasing_since text;
create index studios_to_erase on studios (id) where erasing_since is not null;
`;
