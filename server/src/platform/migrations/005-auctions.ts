export default `
create table bids (
  id uuid primary key,
  listing_id uuid not null references listings on delete cascade,
  bidder_id uuid not null references users on delete cascade,
  position integer not null,
  amount integer not null check (amount > 0),
  client_id text,
  created_at timestamptz not null,
  unique (listing_id, position)
);
create index on bids (bidder_id, listing_id, client_id);

create index open_auctions_by_end on listings (auction_ends_at)
  where type = 'auction' and status = 'active' and not hidden;
`;
