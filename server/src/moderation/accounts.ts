import type { CalendarDate } from '@social-commerce/domain/age/calendar';
import { isTeen } from '@social-commerce/domain/age/policy';
import { exactText } from '@social-commerce/domain/api/fields';
import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { AccountFile, AccountSummary } from '@social-commerce/domain/moderation/schemas';
import { sql, type RawBuilder, type Selectable } from 'kysely';

import { reportVisible } from '../access/reports';
import type { Viewer } from '../access/viewer';
import { namedBy, wordsOf } from '../people/name-match';
import type { Db, Tables } from '../platform/database/tables';
import { forbidden, notFound } from '../platform/http/failure';
import { decodeCursor, encodeCursor } from '../platform/paging';
import type { Tx } from '../platform/transaction';

export type Account = Selectable<Tables['users']>;

function summaryOf({ id, handle, display_name, avatar_url, status }: Account): AccountSummary {
  return { id, handle, displayName: display_name, avatarUrl: avatar_url, status };
}

/** Blocks don't apply here, or blocking the moderators would put a member beyond them. */
export async function listAccounts(
  db: Db,
  { q, limit, cursor }: PageQuery & { q?: string },
): Promise<Page<AccountSummary>> {
  const words = wordsOf(q);
  const rows = await db
    .selectFrom('users')
    .selectAll()
    .where(words.length > 0 ? await namedBy(db, words) : sql<boolean>`status = 'suspended'`)
    .where('handle', '>', cursor ? decodeCursor(cursor, exactText(30)) : '')
    .orderBy('handle')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(summaryOf), nextCursor: last ? encodeCursor(last.handle) : null };
}

export async function suspensionReason(
  db: Db,
  { id, status }: Pick<Account, 'id' | 'status'>,
): Promise<string | null> {
  if (status !== 'suspended') return null;
  const entry = await db
    .selectFrom('moderation_log')
    .select('reason')
    .where('subject_id', '=', id)
    .where('action', '=', 'suspend')
    .orderBy('created_at', 'desc')
    .executeTakeFirst();
  return entry?.reason ?? null;
}

export async function loadAccountFile(
  db: Db,
  viewer: Viewer,
  id: string,
  today: CalendarDate,
): Promise<AccountFile> {
  const reports = (status: string): RawBuilder<number> => sql`(
    select count(*)::integer from reports
    where subject_id = users.id and reports.status = ${status} and ${reportVisible(viewer)}
  )`;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .select([reports('open').as('open_reports'), reports('actioned').as('upheld_reports')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));
  return {
    ...summaryOf(user),
    birthDate: user.birth_date,
    isTeen: isTeen(user.birth_date, today),
    isModerator: user.is_moderator,
    openReports: user.open_reports,
    upheldReports: user.upheld_reports,
    suspensionReason: await suspensionReason(db, user),
    createdAt: user.created_at.toISOString(),
  };
}

/** One moderator can't act against another, so a single stolen password can't lock out the staff. */
export async function lockAccount(tx: Tx, id: string): Promise<Account> {
  const account = await tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('member'));
  if (account.is_moderator) {
    throw forbidden('is_moderator', 'This member is a moderator. The operator must revoke that role first.');
  }
  return account;
}
