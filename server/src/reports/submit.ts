import { canBeHidden, type NewReport, type Report } from '@social-commerce/domain/reports/schemas';
import { sql } from 'kysely';

import { REPORTABLE } from '../access/reports';
import type { Viewer } from '../access/viewer';
import { refreshDesks } from '../moderation/log';
import { createOnce } from '../platform/create-once';
import { conflict, forbidden, notFound } from '../platform/http/failure';
import type { Tx } from '../platform/transaction';
import { loadContent, wordsIn } from './content';
import { setHidden } from './hiding';
import { lockTarget, TARGETS } from './targets';

const REPORTS_TO_HIDE = 3;

async function findSubject(
  tx: Tx,
  viewer: Viewer,
  { targetType, targetId }: NewReport,
): Promise<string | null> {
  const { table, owner } = TARGETS[targetType];
  const { rows } = await sql<{ subject_id: string | null }>`
    select ${sql.ref(`${table}.${owner}`)} as subject_id from ${sql.table(table)}
    where ${sql.ref(`${table}.id`)} = ${targetId} and ${REPORTABLE[targetType](viewer)}`.execute(tx.db);
  const [target] = rows;
  if (!target) throw notFound(targetType === 'user' ? 'member' : targetType);
  if (target.subject_id === viewer.id) throw forbidden('own_content', "You can't report what is your own.");
  return target.subject_id;
}

async function addReport(tx: Tx, viewer: Viewer, id: string, report: NewReport): Promise<void> {
  const { targetType, targetId } = report;
  await lockTarget(tx, targetId);
  const earlier = await tx.db
    .selectFrom('reports')
    .select(['reporter_id', 'status'])
    .where('target_type', '=', targetType)
    .where('target_id', '=', targetId)
    .execute();
  const reportersOf = (status: Report['status']): (string | null)[] =>
    earlier.filter((row) => row.status === status).map((row) => row.reporter_id);
  if (reportersOf('open').includes(viewer.id)) {
    throw conflict('already_reported', 'You already reported this. A moderator will look at it.');
  }
  const subjectId = await findSubject(tx, viewer, report);
  const content = await loadContent(tx.db, report);
  await tx.db
    .insertInto('reports')
    .values({
      id,
      reporter_id: viewer.id,
      subject_id: subjectId,
      target_type: targetType,
      target_id: targetId,
      reason: report.reason,
      note: report.note || null,
      reported_text: wordsIn(content),
      created_at: tx.now,
    })
    .execute();

  // Whoever was overruled on this target is still heard, but no longer counts towards hiding it.
  const overruled = new Set(reportersOf('dismissed'));
  const counted = [...reportersOf('open'), viewer.id].filter((reporter) => !overruled.has(reporter));
  if (counted.length >= REPORTS_TO_HIDE && canBeHidden(targetType) && !content?.hidden) {
    await setHidden(tx, targetType, targetId, true);
  }
  await refreshDesks(tx);
}

export async function submitReport(tx: Tx, viewer: Viewer, report: NewReport): Promise<Report> {
  const request = { userId: viewer.id, route: 'reports', clientId: report.clientId };
  const id = await createOnce(tx, request, (newId) => addReport(tx, viewer, newId, report));
  const row = await tx.db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('report'));
  return {
    id,
    reporterId: viewer.id,
    targetType: row.target_type,
    targetId: row.target_id,
    reason: row.reason,
    note: row.note,
    status: row.status,
    createdAt: row.created_at.toISOString(),
  };
}
