export default `
alter table threads
  add column first_member_id uuid references users on delete cascade,
  add column second_member_id uuid references users on delete cascade,
  add column last_sent_at timestamptz;
update threads set first_member_id = orders.buyer_id, second_member_id = orders.seller_id
from orders where orders.id = threads.order_id;
create unique index threads_direct on threads (first_member_id, second_member_id) where order_id is null;
create index on threads (first_member_id);
create index on threads (second_member_id);

create table thread_sides (
  thread_id uuid not null references threads on delete cascade,
  user_id uuid not null,
  peer_id uuid not null,
  active_at timestamptz,
  read_up_to timestamptz not null default 'epoch',
  has_written boolean not null default false,
  primary key (thread_id, user_id)
);
create index on thread_sides (user_id, active_at, thread_id);
insert into thread_sides (thread_id, user_id, peer_id, active_at)
select threads.id, side.user_id, side.peer_id, threads.created_at
from threads,
  lateral (values (first_member_id, second_member_id), (second_member_id, first_member_id)) as side (user_id, peer_id)
where side.user_id is not null and side.peer_id is not null;

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  sender_id uuid not null references users on delete cascade,
  client_id text,
  text text,
  image_url text,
  shared_type text check (shared_type in ('post', 'reel', 'listing')),
  shared_id uuid,
  withheld boolean not null,
  hidden boolean not null default false,
  created_at timestamptz not null,
  check ((shared_type is null) = (shared_id is null))
);
create index on messages (thread_id, created_at, id);
create index on messages (sender_id);

create index notifications_unread on notifications (user_id) where not read;
`;
