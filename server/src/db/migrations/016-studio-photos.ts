export const studioPhotos = `
create table studio_photos (
  studio_id text primary key references studios on delete cascade,
  id text not null,
  webp text not null,
  jpg text not null
);
`;
