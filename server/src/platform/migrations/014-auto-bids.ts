export default `
alter table listings
  add column last_bid_position integer not null default 0,
  add column paused_at timestamptz,
  add column cancel_reason text;
update listings set last_bid_position = version where bid_count > 0;
-- Room on each page lets a bid rewrite its listing without touching the listing's indexes.
alter table listings set (fillfactor = 85);

alter table bids
  add column kind text not null default 'plain' check (kind in ('plain', 'auto')),
  add column was_leading boolean not null default false,
  add column slip boolean not null default false,
  add column removed text check (removed in ('withdrawn', 'voided')),
  add column price_after integer,
  add column ceiling_after integer,
  add column count_after integer,
  add column version_after integer,
  add column ends_at_after timestamptz;

update bids set
  was_leading = earlier.was_leading, price_after = amount, ceiling_after = amount, count_after = earlier.count_after,
  version_after = position, ends_at_after = (select auction_ends_at from listings where listings.id = bids.listing_id)
from (
  select id, row_number() over turns as count_after, coalesce(lag(bidder_id) over turns = bidder_id, false) as was_leading
  from bids window turns as (partition by listing_id order by position)
) as earlier
where bids.id = earlier.id;

alter table bids
  alter column price_after set not null,
  alter column count_after set not null,
  alter column version_after set not null,
  alter column ends_at_after set not null;

create table second_chances (
  id uuid primary key,
  listing_id uuid not null references listings on delete cascade,
  bidder_id uuid not null references users on delete cascade,
  price integer not null check (price > 0),
  answer text check (answer in ('accepted', 'declined', 'lapsed')),
  order_id uuid references orders on delete set null,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  unique (listing_id, bidder_id)
);
create index on second_chances (bidder_id);
create index on second_chances (order_id) where order_id is not null;
create index on second_chances (expires_at) where answer is null;
`;
