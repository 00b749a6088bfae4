export default `
create table orders (
  id uuid primary key,
  listing_id uuid references listings on delete set null,
  buyer_id uuid references users on delete set null,
  seller_id uuid references users on delete set null,
  thread_id uuid not null,
  origin text not null check (origin in ('order', 'win', 'buy_now', 'second_chance')),
  title text not null,
  photo_url text,
  qty integer not null check (qty > 0),
  unit_price integer not null check (unit_price >= 0),
  currency text not null,
  delivery text not null,
  shipping_address text,
  note text,
  status text not null check (status in ('placed', 'accepted', 'ready', 'delivered', 'completed', 'cancelled')),
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on orders (listing_id, buyer_id);
create unique index orders_one_win on orders (listing_id) where origin = 'win';
create index on orders (buyer_id, created_at, id);
create index on orders (seller_id, created_at, id);
`;
