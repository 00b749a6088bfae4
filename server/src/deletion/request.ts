import { PURGE_AFTER_DAYS } from '@social-commerce/domain/deletion/terms';

import type { Viewer } from '../access/viewer';
import { withPassword } from '../accounts/change-password';
import { endSignIns } from '../accounts/sign-ins';
import { endLiveBusiness } from '../moderation/live-business';
import { refreshDesks } from '../moderation/log';
import { after, DAY } from '../platform/clock';
import type { Context } from '../platform/context';
import { conflict } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { handOverGroups } from './groups';
import { findObstacles } from './obstacles';
import { schedulePurge } from './schedule';

export async function windUp(tx: Tx, userId: string): Promise<void> {
  await endLiveBusiness(tx, userId, 'The seller has left.');
  await tx.db.deleteFrom('second_chances').where('bidder_id', '=', userId).execute();
  await handOverGroups(tx, userId);
}

/** Signs the member out everywhere, hides all that they made, and starts the wait for the purge. */
async function beginDeletion(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ status: 'deleting', push_token: null, is_moderator: false })
    .where('id', '=', userId)
    .execute();
  await schedulePurge(tx, userId);
  await tx.db.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
  await tx.db
    .deleteFrom('notifications')
    .where('listing_id', 'in', tx.db.selectFrom('listings').select('id').where('seller_id', '=', userId))
    .execute();
  await endSignIns(tx, userId);
  await windUp(tx, userId);
  await refreshDesks(tx);
}

export function requestDeletion(
  context: Context,
  viewer: Viewer,
  password: string,
): Promise<{ purgeAt: string }> {
  return withPassword(context, viewer, { field: 'password', password }, async (tx) => {
    const obstacles = await findObstacles(tx.db, viewer);
    if (obstacles.length > 0) {
      throw conflict('open_business', 'Finish your open orders, auctions and bids first.', { obstacles });
    }
    await beginDeletion(tx, viewer.id);
    return { purgeAt: after(tx.now, PURGE_AFTER_DAYS * DAY).toISOString() };
  });
}
