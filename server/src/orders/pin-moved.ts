import { notify } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import { noticesFor, refreshParties } from './notices';

/** An order shows its listing's pin as it is now, so buyers who are about to collect must hear of a change. */
export async function announcePinMoved(tx: Tx, listingId: string): Promise<void> {
  const waiting = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('listing_id', '=', listingId)
    .where('delivery', '=', 'pickup')
    .where('status', 'in', ['accepted', 'ready'])
    .execute();
  await notify(
    tx,
    noticesFor(waiting, ['buyer'], () => 'The pickup place has changed'),
  );
  refreshParties(tx, waiting);
}
