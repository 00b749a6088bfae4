export default `
create table reports (
  id uuid primary key,
  reporter_id uuid references users on delete set null,
  subject_id uuid references users on delete cascade,
  target_type text not null,
  target_id uuid not null,
  reason text not null,
  note text,
  reported_text text,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null,
  settled_at timestamptz
);
create unique index reports_one_open on reports (target_id, reporter_id) where status = 'open';
create index on reports (target_id);
create index on reports (reporter_id);
create index on reports (subject_id);

create table moderation_log (
  id uuid primary key,
  moderator_id uuid references users on delete set null,
  subject_id uuid references users on delete set null,
  action text not null,
  target_type text not null,
  target_id uuid not null,
  reason text,
  created_at timestamptz not null
);
create index on moderation_log (created_at, id);
create index on moderation_log (moderator_id);
create index on moderation_log (subject_id);

create table kept_flags (
  listing_id uuid primary key references listings on delete cascade,
  revision text not null
);

create index users_moderators on users (id) where is_moderator;

-- A report outlives its reporter, and a group its founder, but nothing that either wrote stays behind.
create function erase_moderation_text() returns trigger language plpgsql as $$
begin
  update reports set note = null where reporter_id = old.id;
  update reports set subject_id = null, note = null, reported_text = null
    where subject_id = old.id and target_type = 'group';
  update moderation_log set reason = null where moderator_id = old.id or subject_id = old.id;
  return old;
end $$;
create trigger erase_moderation_text before delete on users for each row execute function erase_moderation_text();
`;
