export default `
create table promotions (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  target_type text not null check (target_type in ('post', 'reel', 'listing', 'store')),
  -- No foreign key: a promotion and its bill outlast the target.
  target_id uuid not null,
  title text not null,
  tier text not null check (tier in ('small', 'medium', 'large')),
  days integer not null check (days between 1 and 30),
  price_per_day integer not null check (price_per_day > 0),
  currency text not null,
  status text not null default 'pending' check (status in ('pending', 'active', 'rejected', 'ended')),
  teen_safe boolean not null default false,
  hidden boolean not null default false,
  revision integer not null default 0,
  changes text[] not null default '{}',
  end_reason text,
  reason text,
  approved_at timestamptz,
  starts_at timestamptz,
  ends_at timestamptz,
  held_since timestamptz,
  held_ms bigint not null default 0,
  queued_at timestamptz not null,
  created_at timestamptz not null,
  check (status <> 'active' or (starts_at is not null and ends_at is not null))
);
create index on promotions (owner_id, created_at, id);
create unique index promotions_one_open on promotions (target_id) where status in ('pending', 'active');
create index promotions_waiting on promotions (queued_at, id) where status = 'pending';
create index promotions_running on promotions (ends_at) where status = 'active';
create index promotions_changed on promotions (id) where changes <> '{}';
create index promotions_billed on promotions (approved_at, id) where approved_at is not null;

create table promotion_events (
  serving_id uuid not null,
  type text not null check (type in ('view', 'tap')),
  promotion_id uuid not null references promotions on delete cascade,
  viewer_id uuid references users on delete set null,
  reader text not null,
  day date not null,
  created_at timestamptz not null,
  primary key (serving_id, type)
);
create index on promotion_events (promotion_id, type, reader, day);
create index on promotion_events (viewer_id, promotion_id, day);

create table hidden_promotions (
  user_id uuid not null references users on delete cascade,
  promotion_id uuid not null references promotions on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, promotion_id)
);
create index on hidden_promotions (promotion_id);

-- Whichever code changes a target, its promotion stops being served in the same transaction.
-- Triggers have no clock, so the server settles what follows from the change: see promotions/settle.ts.
create function note_target_change(target uuid, change text) returns void language sql as $$
  update promotions set changes = changes || change, revision = revision + (change = 'edited')::int
  where target_id = target and status in ('pending', 'active')
$$;

create function promoted_row_changed() returns trigger language plpgsql as $$
begin
  perform note_target_change(old.id, tg_argv[0]);
  return null;
end $$;

create trigger promotion_edited after update of text, media_urls on posts for each row
  when ((old.text, old.media_urls) is distinct from (new.text, new.media_urls))
  execute function promoted_row_changed('edited');
create trigger promotion_edited after update of caption, video_url, thumb_url on reels for each row
  when ((old.caption, old.video_url, old.thumb_url) is distinct from (new.caption, new.video_url, new.thumb_url))
  execute function promoted_row_changed('edited');
create trigger promotion_edited after update of name, description, logo_url on stores for each row
  when ((old.name, old.description, old.logo_url) is distinct from (new.name, new.description, new.logo_url))
  execute function promoted_row_changed('edited');
create trigger promotion_edited after update of title, description, photo_urls, location_label on listings for each row
  when ((old.title, old.description, old.photo_urls, old.location_label)
    is distinct from (new.title, new.description, new.photo_urls, new.location_label))
  execute function promoted_row_changed('edited');

create trigger promotion_removed after delete on posts for each row execute function promoted_row_changed('removed');
create trigger promotion_removed after delete on reels for each row execute function promoted_row_changed('removed');
create trigger promotion_not_public after update of visibility on posts for each row
  when (new.visibility <> 'public') execute function promoted_row_changed('not_public');

create function promoted_listing_closed() returns trigger language plpgsql as $$
begin
  perform note_target_change(
    new.id, case new.status when 'sold_out' then 'sold' when 'ended' then 'auction_ended' else 'removed' end
  );
  return null;
end $$;
create trigger promotion_closed after update of status on listings for each row
  when (old.status = 'active' and new.status <> 'active') execute function promoted_listing_closed();

create function promoted_listing_noted() returns trigger language plpgsql as $$
begin
  perform note_target_change(new.listing_id, 'edited');
  return null;
end $$;
create trigger promotion_edited after insert on listing_notes for each row execute function promoted_listing_noted();

create function promoted_group_closed() returns trigger language plpgsql as $$
begin
  perform note_target_change(posts.id, 'not_public') from posts where posts.group_id = new.id;
  return null;
end $$;
create trigger promotion_not_public after update of privacy on groups for each row
  when (old.privacy = 'public' and new.privacy = 'private') execute function promoted_group_closed();

create function promoted_reels_closed() returns trigger language plpgsql as $$
begin
  perform note_target_change(target_id, 'not_public') from promotions where owner_id = new.id and target_type = 'reel';
  return null;
end $$;
create trigger promotion_not_public after update of approve_followers on users for each row
  when (new.approve_followers and not old.approve_followers) execute function promoted_reels_closed();

create function advertiser_changed() returns trigger language plpgsql as $$
begin
  perform note_target_change(target_id, tg_argv[0]) from promotions
  where owner_id = new.id and status in ('pending', 'active');
  return null;
end $$;
create trigger promotion_account after update of status on users for each row
  when (new.status = 'deleting') execute function advertiser_changed('account');
create trigger promotion_age after update of birth_date on users for each row
  when (new.birth_date > old.birth_date) execute function advertiser_changed('younger');

-- Every card names its advertiser, and a listing's card names the store too.
create trigger promotion_edited after update of display_name, handle, avatar_url on users for each row
  when ((old.display_name, old.handle, old.avatar_url) is distinct from (new.display_name, new.handle, new.avatar_url))
  execute function advertiser_changed('edited');

create function promoted_store_renamed() returns trigger language plpgsql as $$
begin
  perform note_target_change(target_id, 'edited') from promotions
  where owner_id = new.owner_id and target_type = 'listing' and status in ('pending', 'active');
  return null;
end $$;
create trigger promotion_renamed after update of name on stores for each row
  when (old.name <> new.name) execute function promoted_store_renamed();
`;
