export default `
create table users (
  id uuid primary key,
  email text not null constraint users_email_unique unique,
  handle text not null constraint users_handle_unique unique,
  password_hash text not null,
  display_name text not null,
  birth_date date not null,
  avatar_url text,
  bio text not null default '',
  status text not null default 'active' check (status in ('active', 'suspended', 'deleting')),
  is_moderator boolean not null default false,
  approve_followers boolean not null default false,
  push_token text,
  muted_kinds text[] not null default '{}',
  created_at timestamptz not null
);
create index users_inactive on users (id) where status <> 'active';

create table sign_ins (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sign_ins (user_id);
create index on sign_ins (expires_at);

create table refresh_tokens (
  token_hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  used_at timestamptz
);
create index on refresh_tokens (sign_in_id);
create index on refresh_tokens (used_at);

create table secrets (
  name text primary key,
  value bytea not null
);

create table attempt_counts (
  key_hash text primary key,
  attempts integer not null,
  resets_at timestamptz not null
);

create table client_requests (
  user_id uuid not null references users on delete cascade,
  route text not null,
  client_id text not null,
  created_id uuid not null,
  primary key (user_id, route, client_id)
);
`;
