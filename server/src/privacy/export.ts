import { toOptionalAmount, type Cents } from '@social-commerce/domain/money/amount';
import type { DataExport } from '@social-commerce/domain/privacy/endpoints';
import { sql } from 'kysely';

import { isParty } from '../access/orders';
import type { Viewer } from '../access/viewer';
import { loadMe } from '../accounts/queries';
import { presentOrder, readableBy } from '../orders/present';
import { selectOrders } from '../orders/queries';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/tables';
import { exportedLists, type ExportedList } from './exported-lists';

type Row = Record<string, unknown>;

const AMOUNTS = new Set(['amount', 'price', 'start_bid', 'buy_now_price', 'high_bid', 'price_per_day']);

function camelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

function presentValue(viewer: Viewer, list: ExportedList, column: string, value: unknown): unknown {
  if (AMOUNTS.has(column)) return toOptionalAmount(value as Cents | null);
  return column === list.byOthers ? readableBy(viewer, String(value)) : value;
}

async function readList(db: Db, viewer: Viewer, list: ExportedList): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select ${sql.raw(list.columns)} from ${sql.table(list.table)} where ${list.where} order by 1`.execute(db);
  return rows.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([column, value]) => [
        camelCase(column),
        presentValue(viewer, list, column, value),
      ]),
    ),
  );
}

export async function exportData(context: Context, viewer: Viewer): Promise<DataExport> {
  const { db } = context;
  const now = context.clock();
  const orders = await selectOrders(db).where(isParty(viewer)).orderBy('orders.created_at').execute();
  const records: DataExport['records'] = { orders: orders.map((row) => presentOrder(row, viewer, now)) };
  for (const [name, list] of Object.entries(exportedLists(viewer)))
    records[name] = await readList(db, viewer, list);
  return {
    exportedAt: now.toISOString(),
    account: await loadMe(db, viewer.id, context.localTime(now).date),
    records,
  };
}
