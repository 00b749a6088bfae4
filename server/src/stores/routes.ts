import { DEFAULT_CURRENCY } from '@social-commerce/domain/money/amount';
import { storeEndpoints as endpoints } from '@social-commerce/domain/stores/endpoints';

import { requireOwnUploads } from '../media/uploads';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/failure';
import { route } from '../platform/http/route';
import { newId } from '../platform/ids';
import { transact } from '../platform/transaction';

const STORE_FIELDS = [
  'id',
  'owner_id as ownerId',
  'name',
  'logo_url as logoUrl',
  'description',
  'currency',
] as const;

export function storesFeature(context: Context): Feature {
  return {
    routes: [
      route(endpoints.save, ({ viewer, body: { name, description, logoUrl, currency } }) =>
        transact(context, async ({ db, now }) => {
          await requireOwnUploads(db, {
            ownerId: viewer.id,
            kind: 'image',
            field: 'logoUrl',
            urls: [logoUrl],
          });
          const changes = { name, description, logo_url: logoUrl, currency };
          return db
            .insertInto('stores')
            .values({
              ...changes,
              id: newId(),
              owner_id: viewer.id,
              currency: currency ?? DEFAULT_CURRENCY,
              created_at: now,
            })
            .onConflict((conflict) => conflict.column('owner_id').doUpdateSet(changes))
            .returning(STORE_FIELDS)
            .executeTakeFirstOrThrow();
        }),
      ),
      route(endpoints.mine, ({ viewer }) =>
        context.db
          .selectFrom('stores')
          .select(STORE_FIELDS)
          .where('owner_id', '=', viewer.id)
          .executeTakeFirstOrThrow(() => notFound('store')),
      ),
    ],
  };
}
