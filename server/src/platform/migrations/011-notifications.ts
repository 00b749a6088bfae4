export default `
create table notifications (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  title text not null,
  body text not null,
  target_type text not null,
  target_id uuid not null,
  actor_id uuid references users on delete cascade,
  listing_id uuid references listings on delete cascade,
  collapse_key text,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, id);
create unique index on notifications (user_id, collapse_key) where collapse_key is not null;
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (listing_id) where listing_id is not null;
`;
