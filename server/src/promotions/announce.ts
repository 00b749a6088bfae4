import { notify } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import type { StoredPromotion } from './tables';

/** Tells the owner, the moderators' desks and every process's pool that a promotion has changed. */
export async function announce(
  tx: Tx,
  promotion: Pick<StoredPromotion, 'id' | 'owner_id' | 'title'>,
  notice?: { title: string; body: string },
): Promise<void> {
  const { id, owner_id: userId } = promotion;
  tx.emit({ type: 'promotions.changed' });
  tx.emit({ type: 'data.changed', userId, topics: ['promotions'] });
  const moderators = await tx.db.selectFrom('users').select('id').where('is_moderator', '=', true).execute();
  for (const moderator of moderators)
    tx.emit({ type: 'data.changed', userId: moderator.id, topics: ['moderation'] });
  if (!notice) return;
  const body = `“${promotion.title}”: ${notice.body}`;
  await notify(tx, [
    { userId, kind: 'promotion', title: notice.title, body, target: { type: 'promotion', id } },
  ]);
}
