import { sql } from 'kysely';

import { memberVisible, type Condition } from '../access/members';
import { notificationReaches } from '../access/notifications';
import type { Viewer } from '../access/viewer';
import type { Tables } from '../platform/database/tables';

export interface ExportedList {
  table: keyof Tables;
  /** Named one by one, since a row can hold another member's secret, such as a bidder's maximum. */
  columns: string;
  where: Condition;
  /** A column that someone else wrote, and which is masked for a teen. */
  byOthers?: string;
}

function handleOf(column: string): string {
  return `(select handle from users where users.id = ${column})`;
}

/** Each list is sorted by its first column. A test fails when a table is neither here nor excused. */
export function exportedLists(viewer: Viewer): Record<string, ExportedList> {
  const own = (
    table: keyof Tables,
    owner: string,
    columns: string,
    only: Condition = sql`true`,
  ): ExportedList => ({
    table,
    columns,
    where: sql`${sql.ref(owner)} = ${viewer.id} and ${only}`,
  });
  return {
    settings: own('users', 'id', 'muted_kinds as muted_notifications'),
    signIns: own('sign_ins', 'user_id', 'expires_at'),
    following: own(
      'follows',
      'follower_id',
      `created_at, ${handleOf('followee_id')}, approved`,
      memberVisible(viewer, 'follows.followee_id'),
    ),
    followers: own(
      'follows',
      'followee_id',
      `created_at, ${handleOf('follower_id')}, approved`,
      memberVisible(viewer, 'follows.follower_id'),
    ),
    blocked: own('blocks', 'blocker_id', `created_at, ${handleOf('blocked_id')}`),
    uploads: own('uploads', 'owner_id', 'created_at, kind, url', sql`url is not null`),
    posts: own('posts', 'author_id', 'created_at, id, group_id, text, media_urls, visibility, hidden'),
    reels: own('reels', 'author_id', 'created_at, id, caption, video_url, thumb_url, duration_sec, hidden'),
    comments: own('comments', 'author_id', 'created_at, id, post_id, reel_id, parent_id, text, hidden'),
    likes: own('reactions', 'user_id', 'created_at, post_id, reel_id'),
    groups: own('groups', 'owner_id', 'created_at, id, name, topic, description, cover_url, privacy, hidden'),
    memberships: own(
      'memberships',
      'user_id',
      'created_at, group_id, (select name from groups where groups.id = group_id), role, state',
      sql`not withheld`,
    ),
    groupRemovals: own('group_removals', 'user_id', 'group_id'),
    messages: own(
      'messages',
      'sender_id',
      `created_at, id, thread_id, text, image_url, shared_type, shared_id, hidden,
      (select peer_id from thread_sides as side where side.thread_id = messages.thread_id and side.user_id = sender_id)
        as recipient_id`,
    ),
    notifications: own(
      'notifications',
      'user_id',
      'created_at, kind, title, body, read',
      notificationReaches(viewer.adultsBornBy),
    ),
    stores: own('stores', 'owner_id', 'created_at, id, name, description, logo_url, currency'),
    listings: own(
      'listings',
      'seller_id',
      `created_at, id, title, description, photo_urls, category, type, status, currency, price, quantity,
      delivery_options, exact_lat as lat, exact_lng as lng, location_label, start_bid, buy_now_price, high_bid,
      bid_count, auction_ends_at, cancel_reason, yard_sale_id, hidden`,
    ),
    listingNotes: {
      table: 'listing_notes',
      columns: 'created_at, listing_id, text',
      where: sql`listing_id in (select id from listings where seller_id = ${viewer.id})`,
    },
    bids: own(
      'bids',
      'bidder_id',
      'created_at, listing_id, kind, amount, (select currency from listings where listings.id = listing_id), removed',
    ),
    secondChances: own('second_chances', 'bidder_id', 'created_at, listing_id, price, answer, expires_at'),
    watchlist: own('watchlist', 'user_id', 'created_at, listing_id'),
    savedSearches: own('saved_searches', 'user_id', 'created_at, filters, place_label'),
    helpRequests: own('order_help', 'user_id', 'created_at, order_id, kind, message, answer, settled_at'),
    reviewsWritten: own('reviews', 'author_id', 'created_at, order_id, stars, text'),
    reviewsReceived: {
      ...own(
        'reviews',
        'subject_id',
        'created_at, order_id, stars, text',
        sql`shown and ${memberVisible(viewer, 'reviews.author_id')}`,
      ),
      byOthers: 'text',
    },
    promotions: own(
      'promotions',
      'owner_id',
      `created_at, id, target_type, target_id, title, tier, days, price_per_day, currency, status, starts_at, ends_at,
      end_reason, reason`,
    ),
    adsSeen: own('promotion_events', 'viewer_id', 'created_at, promotion_id, type'),
    adsHidden: own('hidden_promotions', 'user_id', 'created_at, promotion_id'),
    reportsMade: own('reports', 'reporter_id', 'created_at, target_type, target_id, reason, note, status'),
  };
}
