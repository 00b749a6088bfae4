export default `
create table bids (
  id uuid primary key,
  listing_id uuid not null references listings on delete cascade,
  bidder_id uuid not null references users on delete cascade,
  amount integer not null,
  created_at timestamptz not null
);
`;
