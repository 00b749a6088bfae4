import type { Content, Surrounding } from '@social-commerce/domain/moderation/schemas';
import type { ReportTarget, ReportTargetType } from '@social-commerce/domain/reports/schemas';
import { sql, type RawBuilder } from 'kysely';

import { memberSummary } from '../accounts/queries';
import type { Db } from '../platform/database/tables';
import { contentOf, wordsIn } from '../reports/content';
import { TARGETS } from '../reports/targets';

const EARLIER_MESSAGES = 5;

type Link = [label: string, type: ReportTargetType, ids: RawBuilder<unknown>];

function linksOf({ targetType, targetId }: ReportTarget): Link[] {
  const column = (name: string): RawBuilder<unknown> =>
    sql`select ${sql.ref(name)} from ${sql.table(TARGETS[targetType].table)} where id = ${targetId}`;
  const earlier = sql`
    select id from messages
    where thread_id = (${column('thread_id')}) and (created_at, id) < ((${column('created_at')}), ${targetId})
    order by created_at desc, id desc limit ${EARLIER_MESSAGES}`;
  const links: Partial<Record<ReportTargetType, Link[]>> = {
    post: [['In the group', 'group', column('group_id')]],
    comment: [
      ['On the post', 'post', column('post_id')],
      ['On the reel', 'reel', column('reel_id')],
      ['In reply to', 'comment', column('parent_id')],
    ],
    listing: [['In the store', 'store', column('store_id')]],
    message: [
      ['Earlier message', 'message', earlier],
      ['Shared post', 'post', column('shared_id')],
      ['Shared reel', 'reel', column('shared_id')],
      ['Shared listing', 'listing', column('shared_id')],
    ],
    store: [
      [
        'Recent listing',
        'listing',
        sql`select id from listings where store_id = ${targetId} order by created_at desc limit 3`,
      ],
    ],
  };
  return links[targetType] ?? [];
}

/** What a moderator needs around a target to judge it. */
export async function loadSurroundings(db: Db, target: ReportTarget): Promise<Surrounding[]> {
  const found: Surrounding[] = [];
  for (const [label, type, ids] of linksOf(target)) {
    const { table, owner } = TARGETS[type];
    const { rows } = await sql<Pick<Surrounding, 'id' | 'author'> & { content: Content }>`
      select id, ${memberSummary(`near.${owner}`)} as author, ${contentOf(type, sql.ref('near.id'))} as content
      from ${sql.table(table)} as near where id in (${ids}) order by created_at, id`.execute(db);
    for (const { id, author, content } of rows) {
      found.push({ id, label, author, text: wordsIn(content), imageUrls: content.imageUrls });
    }
  }
  return found;
}
