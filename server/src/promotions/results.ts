import type { Figures, Results } from '@social-commerce/domain/promotions/schemas';
import { sql, type RawBuilder } from 'kysely';

import type { Viewer } from '../access/viewer';
import { earlier } from '../platform/clock';
import type { Context } from '../platform/context';
import { notFound } from '../platform/http/failure';
import type { StoredPromotion } from './tables';

const NO_FIGURES: Figures = { views: 0, reach: 0, taps: 0, bids: 0, orders: 0, follows: 0 };
const FIGURES = Object.keys(NO_FIGURES) as (keyof Figures)[];

/** Every bid, order and follow that the promotion could claim, from those who tapped it. */
function deedsFor({
  owner_id: ownerId,
  target_type: type,
  target_id: targetId,
}: StoredPromotion): RawBuilder<unknown> {
  const ofTarget = type === 'listing' ? sql`listing_id = ${targetId}` : sql`true`;
  // A leader's change of maximum is secret, and is no new bid.
  return sql`
    select 'bids' as figure, bids.created_at from bids join listings on listings.id = listing_id
    where bidder_id = tapper.id and seller_id = ${ownerId} and ${ofTarget}
      and removed is null and not (kind = 'auto' and was_leading)
    union all
    select 'orders', created_at from orders
    where buyer_id = tapper.id and seller_id = ${ownerId} and ${ofTarget} and status <> 'cancelled'
    union all
    select 'follows', created_at from follows where follower_id = tapper.id and followee_id = ${ownerId} and approved`;
}

/** One row for each thing counted. A deed counts once, on the day of the last tap before it. */
function countedFor(promotion: StoredPromotion): RawBuilder<unknown> {
  const { id } = promotion;
  return sql`
    select type || 's' as figure, day from promotion_events where promotion_id = ${id}
    union all
    select 'reach', min(day) from promotion_events where promotion_id = ${id} and type = 'view' group by reader
    union all
    select deed.figure, tap.day
    from (select distinct viewer_id as id from promotion_events where promotion_id = ${id} and type = 'tap') as tapper,
      lateral (${deedsFor(promotion)}) as deed,
      lateral (
        select day from promotion_events
        where viewer_id = tapper.id and promotion_id = ${id} and type = 'tap'
          and created_at between deed.created_at - interval '24 hours' and deed.created_at
        order by created_at desc limit 1
      ) as tap`;
}

export async function loadResults(
  { db, clock, localTime }: Context,
  viewer: Viewer,
  id: string,
): Promise<Results> {
  const promotion = await db
    .selectFrom('promotions')
    .selectAll()
    .where('id', '=', id)
    .where('owner_id', '=', viewer.id)
    .executeTakeFirstOrThrow(() => notFound('promotion'));
  const { approved_at: approvedAt, ends_at: endsAt } = promotion;
  if (!approvedAt || !endsAt) return { totals: NO_FIGURES, days: [] };

  const first = localTime(approvedAt).date;
  const last = localTime(earlier(endsAt, clock())).date;
  const { rows: days } = await sql<Results['days'][number]>`
    with counts as (select figure, day, count(*) from (${countedFor(promotion)}) as counted group by figure, day)
    select dates.date, ${sql.join(
      FIGURES.map(
        (name) =>
          sql`coalesce(sum(count) filter (where figure = ${sql.lit(name)}), 0)::int as ${sql.id(name)}`,
      ),
    )}
    from (
      select ${first}::date + generate_series(0, greatest(${last}::date, (select max(day) from counts)) - ${first}::date) as date
    ) as dates left join counts on counts.day = dates.date
    group by dates.date order by dates.date`.execute(db);
  const totals = { ...NO_FIGURES };
  for (const day of days) for (const name of FIGURES) totals[name] += day[name];
  return { totals, days };
}
