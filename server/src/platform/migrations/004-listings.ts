export default `
create table stores (
  id uuid primary key,
  owner_id uuid not null unique references users on delete cascade,
  name text not null,
  logo_url text,
  description text not null default '',
  currency text not null,
  created_at timestamptz not null
);

create table listings (
  id uuid primary key,
  store_id uuid not null references stores on delete cascade,
  seller_id uuid not null references users on delete cascade,
  title text not null,
  description text not null default '',
  photo_urls text[] not null default '{}',
  category text not null,
  type text not null check (type in ('sale', 'trade', 'auction', 'free')),
  currency text not null,
  price integer check (price > 0),
  quantity integer not null check (quantity >= 0),
  status text not null default 'active' check (status in ('active', 'sold_out', 'ended', 'removed')),
  delivery_options text[] not null,
  exact_lat double precision,
  exact_lng double precision,
  public_lat double precision,
  public_lng double precision,
  location_label text,
  hidden boolean not null default false,
  flagged boolean not null default false,
  adults_only boolean not null generated always as (flagged or category in ('alcohol', 'blades')) stored,
  start_bid integer check (start_bid > 0),
  buy_now_price integer,
  auction_days integer,
  auction_ends_at timestamptz,
  high_bid integer,
  high_bidder_id uuid references users on delete set null,
  high_ceiling integer,
  bid_count integer not null default 0,
  version integer not null default 0,
  yard_sale_id uuid,
  created_at timestamptz not null,
  check ((type = 'sale') = (price is not null)),
  check ((type = 'auction') = (start_bid is not null and auction_days is not null and auction_ends_at is not null))
);
create index on listings (store_id, created_at, id);
create index on listings (seller_id, created_at, id);
create index on listings (created_at, id) where status = 'active';
create index on listings (category, created_at, id) where status = 'active';
create index on listings (type, created_at, id) where status = 'active';
`;
