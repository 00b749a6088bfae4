import { PREPARED } from './database/prepared';
import { newId } from './ids';
import type { Tx } from './transaction';

interface CreatingRequest {
  userId: string;
  /** The route with its ids filled in, such as `posts/123/comments`. */
  route: string;
  clientId: string | undefined;
}

/**
 * Runs `create` with a new id and returns that id. A repeat of a request that succeeded returns the first
 * id instead, waiting for it if it is still under way. So put every check that could now fail in `create`.
 */
export async function createOnce(
  tx: Tx,
  { userId, route, clientId }: CreatingRequest,
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  const id = newId();
  if (clientId !== undefined) {
    const first = await tx.db
      .insertInto('client_requests')
      .values({ user_id: userId, route, client_id: clientId, created_id: id })
      .onConflict((conflict) => conflict.columns(['user_id', 'route', 'client_id']).doUpdateSet({ route }))
      .returning('created_id')
      .modifyEnd(PREPARED)
      .executeTakeFirstOrThrow();
    if (first.created_id !== id) return first.created_id;
  }
  await create(id);
  return id;
}
