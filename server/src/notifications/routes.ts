import { isNight } from '@social-commerce/domain/age/policy';
import { notificationEndpoints as endpoints } from '@social-commerce/domain/notifications/endpoints';
import type { Topic } from '@social-commerce/domain/socket/topics';
import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';

import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/failure';
import { route } from '../platform/http/route';
import { personalFrames } from '../platform/socket/personal-frames';
import { countUnreadNotifications, findNotification, listNotifications } from './queries';

function announceNewNotifications(context: Context): void {
  context.bus.on('notification.new', ({ userId, notificationId }) =>
    personalFrames(context).send(userId, async (viewer) => {
      const notification = await findNotification(context.db, viewer, notificationId);
      const quiet =
        !viewer.abilities.getNightNotifications && isNight(context.localTime(context.clock()).hour);
      return notification && { type: 'notification.new', notification, quiet };
    }),
  );
}

export function notificationsFeature(context: Context): Feature {
  const { db, bus } = context;
  announceNewNotifications(context);

  const changed = (viewer: Viewer, topic: Topic): void =>
    bus.publish({ type: 'data.changed', userId: viewer.id, topics: [topic] });
  const markRead = (
    viewer: Viewer,
  ): UpdateQueryBuilder<Tables, 'notifications', 'notifications', UpdateResult> =>
    db.updateTable('notifications').set({ read: true }).where('user_id', '=', viewer.id);

  return {
    routes: [
      route(endpoints.list, ({ viewer, query }) => listNotifications(db, viewer, query)),
      route(endpoints.unread, ({ viewer }) => countUnreadNotifications(db, viewer)),
      route(endpoints.read, async ({ viewer, params }) => {
        await markRead(viewer)
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirstOrThrow(() => notFound('notification'));
        changed(viewer, 'notifications');
      }),
      route(endpoints.readAll, async ({ viewer, body }) => {
        await markRead(viewer)
          .where(sql<boolean>`not read`)
          .where('created_at', '<=', new Date(body.upTo))
          .execute();
        changed(viewer, 'notifications');
      }),
      route(endpoints.choices, ({ viewer }) =>
        db
          .selectFrom('users')
          .select('muted_kinds as mutedKinds')
          .where('id', '=', viewer.id)
          .executeTakeFirstOrThrow(),
      ),
      route(endpoints.choose, async ({ viewer, params: { kind }, body }) => {
        const choices = await db
          .updateTable('users')
          .set({
            muted_kinds: sql`array_remove(muted_kinds, ${kind}) || ${body.wanted ? [] : [kind]}::text[]`,
          })
          .where('id', '=', viewer.id)
          .returning('muted_kinds as mutedKinds')
          .executeTakeFirstOrThrow();
        changed(viewer, 'notifications');
        return choices;
      }),
      route(endpoints.savePushToken, async ({ viewer, body }) => {
        await db
          .updateTable('users')
          .set({ push_token: body.pushToken })
          .where('id', '=', viewer.id)
          .execute();
        changed(viewer, 'me');
      }),
    ],
  };
}
