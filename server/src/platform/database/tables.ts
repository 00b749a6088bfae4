import type { Kysely } from 'kysely';

import type { AccountTables } from '../../accounts/tables';
import type { AuctionTables } from '../../auctions/tables';
import type { ChatTables } from '../../chat/tables';
import type { CommentTables } from '../../comments/tables';
import type { DeletionTables } from '../../deletion/tables';
import type { GroupTables } from '../../groups/tables';
import type { ListingTables } from '../../listings/tables';
import type { MediaTables } from '../../media/tables';
import type { ModerationTables } from '../../moderation/tables';
import type { NotificationTables } from '../../notifications/tables';
import type { OrderTables } from '../../orders/tables';
import type { PeopleTables } from '../../people/tables';
import type { PostTables } from '../../posts/tables';
import type { PromotionTables } from '../../promotions/tables';
import type { ReactionTables } from '../../reactions/tables';
import type { ReelTables } from '../../reels/tables';
import type { ReviewTables } from '../../reviews/tables';
import type { SearchTables } from '../../search/tables';
import type { StoreTables } from '../../stores/tables';
import type { WatchlistTables } from '../../watchlist/tables';

export interface Tables
  extends
    AccountTables,
    AuctionTables,
    ChatTables,
    CommentTables,
    DeletionTables,
    GroupTables,
    ListingTables,
    MediaTables,
    ModerationTables,
    NotificationTables,
    OrderTables,
    PeopleTables,
    PostTables,
    PromotionTables,
    ReactionTables,
    ReelTables,
    ReviewTables,
    SearchTables,
    WatchlistTables,
    StoreTables {}

/** The pool, or an open transaction. */
export type Db = Kysely<Tables>;
