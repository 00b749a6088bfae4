export default `
create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  group_id uuid references groups on delete cascade,
  text text not null,
  media_urls text[] not null,
  visibility text not null check (visibility in ('public', 'followers')),
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on posts (author_id, created_at, id);
create index on posts (group_id, created_at, id) where group_id is not null;
`;
