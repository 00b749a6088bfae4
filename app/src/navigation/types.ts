import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportTarget } from '@social-commerce/domain/reports/schemas';
import type { ComponentType } from 'react';

export type TabName = 'Home' | 'Groups' | 'Reels' | 'Market' | 'Inbox';
export type TabParamList = Record<TabName, undefined>;

export type InfoPage = 'privacy' | 'terms' | 'banned-goods' | 'safety';

type ById = { id: string };

/** Parameters are strings, since each must survive a trip through a link. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;

  Listing: ById;
  ListingForm: { editId?: string; copyId?: string } | undefined;
  MyStore: undefined;
  StoreForm: undefined;
  Store: ById;
  SavedSearches: undefined;

  MyBids: undefined;
  BidHistory: ById;
  YardSaleForm: undefined;
  YardSale: ById;
  SecondChance: ById;

  Orders: { role?: 'buyer' | 'seller'; status?: string } | undefined;
  Order: ById;

  Chat: ById;
  NewMessage: undefined;
  Notifications: undefined;
  NotificationChoices: undefined;

  Composer: { groupId?: string; draftId?: string } | undefined;
  Post: ById;
  People: undefined;
  Profile: { id?: string } | undefined;
  EditProfile: undefined;
  FollowList: ById & { list: 'followers' | 'following' };
  FollowerRequests: undefined;
  Settings: undefined;
  Blocked: undefined;
  ChangePassword: undefined;

  Group: ById;
  GroupForm: undefined;
  GroupInvite: ById;

  Reel: ById;
  ReelComments: ById;
  ReelEditor: undefined;

  Promote: { targetType?: string; targetId?: string; tier?: string; days?: string } | undefined;
  Promotions: undefined;
  Promotion: ById;

  Desk: { panel?: string } | undefined;
  DeskCase: ReportTarget;
  DeskAccount: ById;
  Suspended: undefined;

  Protections: undefined;
  DeleteAccount: undefined;
  Info: { page: InfoPage };
};

export type ScreenName = keyof RootStackParamList;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootStackParamList, Name>;

export interface ScreenRoute<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The link and browser address, such as `listings/:id`. Other parameters go into the query. */
  path: string;
  /** Slides up over the whole screen, as forms and cameras do. */
  modal?: boolean;
  /** Also opens for someone who hasn't signed in. */
  public?: boolean;
}

export type FeatureRoutes = { [Name in ScreenName]?: ScreenRoute<Name> };

export interface TabRoute {
  component: ComponentType;
  useUnreadCount?: () => number;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with their interface.
    interface RootParamList extends RootStackParamList {}
  }
}
