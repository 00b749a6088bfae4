export default `
create table uploads (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('image', 'video')),
  url text unique,
  width integer,
  height integer,
  duration_sec double precision,
  created_at timestamptz not null
);
create index on uploads (owner_id);
`;
