import type { Page, PageQuery } from '@social-commerce/domain/api/page';
import type { Bill } from '@social-commerce/domain/promotions/schemas';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';

import { isTeenMember } from '../access/members';
import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';
import { pageByTime } from '../platform/paging';
import { presentRun, selectAdvertised } from './queries';

const CSV_BATCH = 1000;

export function listBills({ db, clock }: Context, viewer: Viewer, page: PageQuery): Promise<Page<Bill>> {
  const approved = selectAdvertised(db)
    .select([
      sql<string>`(select email from users where users.id = promotions.owner_id)`.as('email'),
      isTeenMember(sql.ref('promotions.owner_id'), viewer.adultsBornBy).as('by_teen'),
    ])
    .where('approved_at', 'is not', null)
    .$narrowType<{ approved_at: Date }>();
  return pageByTime(approved, { time: 'promotions.approved_at', id: 'promotions.id' }, page, (row) => ({
    ...presentRun(row, clock()),
    email: row.email,
    guardianMustAgree: row.by_teen,
    approvedAt: row.approved_at.toISOString(),
  }));
}

const COLUMNS: Record<string, (bill: Bill) => string | number | null> = {
  Promotion: (bill) => bill.id,
  Advertiser: (bill) => bill.advertiser.displayName,
  Handle: (bill) => bill.advertiser.handle,
  Email: (bill) => bill.email,
  'Guardian must agree': (bill) => (bill.guardianMustAgree ? 'yes' : 'no'),
  Type: (bill) => bill.targetType,
  Title: (bill) => bill.title,
  Tier: (bill) => bill.tier,
  Status: (bill) => bill.status,
  Approved: (bill) => bill.approvedAt,
  Ends: (bill) => bill.endsAt,
  'Days ordered': (bill) => bill.days,
  'Days run': (bill) => bill.daysRun,
  Currency: (bill) => bill.currency,
  'Price a day': (bill) => bill.pricePerDay,
  Amount: (bill) => bill.amount,
};

export async function billsAsCsv(context: Context, viewer: Viewer): Promise<string> {
  const records: unknown[][] = [Object.keys(COLUMNS)];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listBills(context, viewer, { limit: CSV_BATCH, cursor });
    records.push(...items.map((bill) => Object.values(COLUMNS).map((cell) => cell(bill))));
    cursor = nextCursor ?? undefined;
  } while (cursor);
  // The byte order mark makes spreadsheets read UTF-8, and quotes stop those that split at semicolons.
  return stringify(records, {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
