import { readFileSync } from 'node:fs';

import type { World } from './world';

export type Viewer = 'member' | 'teen' | 'suspended' | 'visitor';

interface Row {
  /** One address for each form that the screen takes. */
  paths: string[];
  viewer?: Viewer;
}

const at = (...paths: string[]): Row => ({ paths });
const seenBy = (viewer: Viewer, path: string): Row => ({ paths: [path], viewer });

/** How to reach each route and tab, by its name. */
export function rowsFor(id: World['ids']): Record<string, Row> {
  return {
    SignIn: seenBy('visitor', '/sign-in'),
    SignUp: seenBy('visitor', '/sign-up'),
    ResetPassword: seenBy('visitor', '/reset-password'),
    Suspended: seenBy('suspended', '/suspended'),
    Protections: seenBy('teen', '/settings/protections'),

    Home: at('/'),
    Groups: at('/groups'),
    Reels: at('/reels'),
    Market: at('/market'),
    Inbox: at('/inbox'),

    Listing: at(`/listings/${id('goods')}`, `/listings/${id('lot')}`, `/listings/${id('ownLot')}`),
    ListingForm: at('/sell'),
    MyStore: at('/my-store'),
    StoreForm: at('/my-store/edit'),
    Store: at(`/stores/${id('store')}`),
    SavedSearches: at('/saved-searches'),
    MyBids: at('/bids'),
    BidHistory: at(`/listings/${id('lot')}/bids`),
    YardSaleForm: at('/new-yard-sale'),
    YardSale: at(`/yard-sales/${id('yardSale')}`),
    SecondChance: at(`/second-chances/${id('secondChance')}`),
    Orders: at('/orders'),
    Order: at(`/orders/${id('purchase')}`, `/orders/${id('sale')}`),

    Chat: at(`/chats/${id('thread')}`),
    NewMessage: at('/new-message'),
    Notifications: at('/notifications'),
    NotificationChoices: at('/settings/notifications'),

    Composer: at('/compose'),
    Post: at(`/posts/${id('post')}`),
    People: at('/people'),
    Profile: at('/profile', `/profile/${id('friend')}`),
    EditProfile: at('/settings/profile'),
    FollowList: at(`/profile/${id('friend')}/followers`),
    FollowerRequests: at('/follow-requests'),
    Settings: at('/settings'),
    Blocked: at('/settings/blocked'),
    ChangePassword: at('/settings/password'),
    DeleteAccount: at('/settings/delete'),
    Info: at('/info/safety'),

    Group: at(`/groups/${id('group')}`),
    GroupForm: at('/new-group'),
    GroupInvite: at(`/groups/${id('group')}/invite`),
    Reel: at(`/reels/${id('reel')}`),
    ReelComments: at(`/reels/${id('reel')}/comments`),
    ReelEditor: at('/record'),

    Promote: at(`/promote?targetType=listing&targetId=${id('ownLot')}`),
    Promotions: at('/promotions'),
    Promotion: at(`/promotions/${id('promotion')}`),
    Desk: at('/desk'),
    DeskCase: at(`/desk/reports/post/${id('post')}`),
    DeskAccount: at(`/desk/members/${id('friend')}`),
  };
}

/** The names that the app declares. Its modules need a bundler, so this reads their source. */
export function declaredNames(): string[] {
  const source = readFileSync(new URL('../../app/src/navigation/types.ts', import.meta.url), 'utf8');
  const tabs = /type TabName = (.*);/.exec(source)?.[1]?.match(/\w+/g) ?? [];
  const stack =
    /type RootStackParamList = \{(.*?)^\};/ms.exec(source)?.[1]?.match(/(?<=^ {2})\w+(?=:)/gm) ?? [];
  return [...tabs, ...stack.filter((name) => name !== 'Tabs')];
}
