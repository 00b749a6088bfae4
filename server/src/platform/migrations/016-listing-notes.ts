export default `
create table listing_notes (
  id uuid primary key,
  listing_id uuid not null references listings on delete cascade,
  text text not null,
  created_at timestamptz not null
);
create index on listing_notes (listing_id, created_at, id);

alter table listings add column relisted_as uuid references listings on delete set null;
create index on listings (relisted_as) where relisted_as is not null;

-- The word lists live in code, so a job reads the rows that are already here.
alter table listings add column text_checked boolean not null default false;
alter table listings alter column text_checked set default true;
create index listings_unchecked on listings (id) where not text_checked;
create index listings_flagged on listings (created_at, id) where flagged;
`;
