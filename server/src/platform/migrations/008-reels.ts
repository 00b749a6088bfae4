export default `
create table reels (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  video_url text not null,
  thumb_url text,
  duration_sec integer not null,
  caption text not null,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on reels (created_at, id);
create index on reels (author_id, created_at, id);
`;
