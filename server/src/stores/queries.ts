import type { StorePage } from '@social-commerce/domain/stores/schemas';
import { memberVisible } from '../access/members';
import type { Viewer } from '../access/viewer';
import { memberSummary } from '../accounts/queries';
import type { Db } from '../platform/database/tables';
import { notFound } from '../platform/http/failure';
import { sellerRecord } from '../reviews/record';

export const STORE_FIELDS = [
  'id',
  'owner_id as ownerId',
  'name',
  'logo_url as logoUrl',
  'description',
  'currency',
] as const;

export async function loadStorePage(db: Db, viewer: Viewer, id: string): Promise<StorePage> {
  const { created_at: createdAt, ...store } = await db
    .selectFrom('stores')
    .select(STORE_FIELDS)
    .select([
      'created_at',
      memberSummary('stores.owner_id').as('owner'),
      sellerRecord('stores.owner_id').as('record'),
    ])
    .where('id', '=', id)
    .where(memberVisible(viewer, 'stores.owner_id'))
    .executeTakeFirstOrThrow(() => notFound('store'));
  return { ...store, createdAt: createdAt.toISOString() };
}
