export default `
create table groups (
  id uuid primary key,
  name text not null,
  topic text not null,
  description text not null,
  cover_url text,
  privacy text not null check (privacy in ('public', 'private')),
  owner_id uuid references users on delete set null,
  hidden boolean not null default false,
  created_at timestamptz not null
);

create table memberships (
  group_id uuid not null references groups on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null check (role in ('admin', 'member')),
  state text not null check (state in ('invited', 'requested', 'active')),
  created_at timestamptz not null,
  primary key (group_id, user_id)
);
create index on memberships (user_id, state);
`;
