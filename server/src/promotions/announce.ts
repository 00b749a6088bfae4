import { refreshDesks } from '../moderation/log';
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
  await refreshDesks(tx);
  if (!notice) return;
  const body = `“${promotion.title}”: ${notice.body}`;
  await notify(tx, [
    { userId, kind: 'promotion', title: notice.title, body, target: { type: 'promotion', id } },
  ]);
}
