import { sql } from 'kysely';

import { PREPARED } from '../platform/database/prepared';
import type { Tx } from '../platform/transaction';

interface PlacedOrder {
  id: string;
  thread_id: string;
  buyer_id: string | null;
  seller_id: string | null;
}

/** Puts each new order's thread into both inboxes, in one statement for any number of orders. */
export async function openOrderThreads(tx: Tx, orders: readonly PlacedOrder[]): Promise<void> {
  if (orders.length === 0) return;
  const column = (name: keyof PlacedOrder): (string | null)[] => orders.map((order) => order[name]);
  await sql`
    with opened as (
      insert into threads (id, order_id, first_member_id, second_member_id, created_at)
      select placed.*, ${tx.now}::timestamptz from unnest(
        ${column('thread_id')}::uuid[], ${column('id')}::uuid[],
        ${column('buyer_id')}::uuid[], ${column('seller_id')}::uuid[]
      ) as placed
      returning *
    )
    insert into thread_sides (thread_id, user_id, peer_id, active_at)
    select id, first_member_id, second_member_id, created_at from opened
    union all
    select id, second_member_id, first_member_id, created_at from opened ${PREPARED}`.execute(tx.db);
}
