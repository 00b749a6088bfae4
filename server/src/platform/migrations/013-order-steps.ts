export default `
alter table orders
  add is_trade boolean not null default false,
  add yard_sale_id uuid,
  add accepted_at timestamptz,
  add ready_at timestamptz,
  add delivered_at timestamptz,
  add moved_by text check (moved_by in ('buyer', 'seller', 'moderator', 'timer')),
  add moderator_id uuid references users on delete set null,
  add reason text,
  add no_show boolean not null default false,
  add counts_against text check (counts_against in ('buyer', 'seller')),
  add reminded boolean not null default false;

update orders set yard_sale_id = listings.yard_sale_id, is_trade = listings.type = 'trade'
from listings where listings.id = orders.listing_id and (listings.yard_sale_id is not null or listings.type = 'trade');

-- Nobody could move an order until now, so one that is past its warning gets its days afresh rather than lapsing
-- on the seller's record. The time of the migration before this one comes from the server's clock.
update orders set updated_at = upgrade.at
from (select max(timestamp)::timestamptz as at from kysely_migration) as upgrade
where updated_at < upgrade.at - interval '12 days';

create index orders_open on orders (status, updated_at) where status not in ('completed', 'cancelled');
create index orders_bundled on orders (yard_sale_id, buyer_id) where yard_sale_id is not null;
create index orders_moderated on orders (moderator_id) where moderator_id is not null;
create index orders_sales on orders (seller_id, updated_at) where status = 'completed';
create index orders_wins_cancelled on orders (seller_id) where counts_against = 'seller';

create table order_help (
  id uuid primary key,
  order_id uuid not null references orders on delete cascade,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('stuck', 'no_show')),
  message text not null,
  created_at timestamptz not null,
  settled_at timestamptz,
  moderator_id uuid references users on delete set null,
  answer text
);
create index on order_help (order_id);
create index on order_help (user_id);
create index on order_help (moderator_id) where moderator_id is not null;
create index on order_help (created_at, id) where settled_at is null;

create table reviews (
  id uuid primary key,
  order_id uuid not null references orders on delete cascade,
  author_id uuid not null references users on delete cascade,
  subject_id uuid not null references users on delete cascade,
  subject_role text not null check (subject_role in ('buyer', 'seller')),
  stars integer not null check (stars between 1 and 5),
  text text not null,
  shown boolean not null default false,
  shows_by timestamptz not null,
  created_at timestamptz not null,
  unique (order_id, subject_role)
);
create index on reviews (author_id);
create index on reviews (subject_id, subject_role, created_at, id) include (stars, shown);
create index on reviews (shows_by) where not shown;
`;
