export default `
create table watchlist (
  user_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, listing_id)
);
create index on watchlist (listing_id);

create table reminded_auctions (
  listing_id uuid primary key references listings on delete cascade
);

create index on listings (yard_sale_id) where yard_sale_id is not null;
`;
