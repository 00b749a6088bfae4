export default `
alter table uploads add column seen_in_use_at timestamptz;
create index on uploads ((coalesce(seen_in_use_at, created_at)));
create index on groups (cover_url) where cover_url is not null;

create table discarded_media (
  url text primary key,
  keep_until timestamptz not null default '-infinity'
);

create function discard_media() returns trigger language plpgsql as $$
begin
  insert into discarded_media (url) values (old.url) on conflict do nothing;
  return null;
end $$;
create trigger discard_media after delete on uploads
  for each row when (old.url is not null) execute function discard_media();
`;
