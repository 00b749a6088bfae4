export default `
create table threads (
  id uuid primary key,
  order_id uuid unique references orders on delete cascade,
  created_at timestamptz not null
);
`;
