export default `
create table comments (
  id uuid primary key,
  post_id uuid references posts on delete cascade,
  reel_id uuid references reels on delete cascade,
  author_id uuid not null references users on delete cascade,
  parent_id uuid references comments on delete cascade,
  thread_id uuid not null generated always as (coalesce(parent_id, id)) stored,
  text text not null,
  hidden boolean not null default false,
  created_at timestamptz not null,
  check (num_nonnulls(post_id, reel_id) = 1)
);
create index on comments (post_id, thread_id) where post_id is not null;
create index on comments (reel_id, thread_id) where reel_id is not null;
create index on comments (author_id);
create index on comments (parent_id) where parent_id is not null;

create table reactions (
  post_id uuid references posts on delete cascade,
  reel_id uuid references reels on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  check (num_nonnulls(post_id, reel_id) = 1)
);
create unique index on reactions (post_id, user_id) where post_id is not null;
create unique index on reactions (reel_id, user_id) where reel_id is not null;
create index on reactions (user_id);
`;
