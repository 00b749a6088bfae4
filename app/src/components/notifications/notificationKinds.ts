import type { NotificationKind } from '@social-commerce/domain/notifications/kinds';

import type { IconName } from '@/components/ui/Icon';

export const KIND_SECTIONS = ['Auctions', 'Buying and selling', 'People'] as const;

interface KindLook {
  section: (typeof KIND_SECTIONS)[number];
  label: string;
  icon: IconName;
}

export const KIND_LOOKS: Record<NotificationKind, KindLook> = {
  outbid: { section: 'Auctions', label: "You're outbid", icon: 'trending-up' },
  auction_lead: { section: 'Auctions', label: 'The lead returns to you', icon: 'replay' },
  auction_ending: { section: 'Auctions', label: 'An auction is about to end', icon: 'timer' },
  auction_won: { section: 'Auctions', label: 'You win', icon: 'emoji-events' },
  auction_lost: { section: 'Auctions', label: 'Someone else wins', icon: 'gavel' },
  auction_cancelled: { section: 'Auctions', label: 'An auction is cancelled', icon: 'event-busy' },
  second_chance: { section: 'Auctions', label: 'Second-chance offers', icon: 'replay' },
  auction_sold: { section: 'Auctions', label: 'Your auction sells', icon: 'sell' },
  auction_unsold: { section: 'Auctions', label: 'Your auction ends unsold', icon: 'gavel' },
  order: { section: 'Buying and selling', label: 'Order updates', icon: 'receipt-long' },
  review: { section: 'Buying and selling', label: 'Reviews', icon: 'star-outline' },
  saved_search: { section: 'Buying and selling', label: 'Saved search matches', icon: 'saved-search' },
  promotion: { section: 'Buying and selling', label: 'Your promotions', icon: 'campaign' },
  message: { section: 'People', label: 'Messages', icon: 'chat-bubble-outline' },
  follow: { section: 'People', label: 'Followers', icon: 'person-add-alt' },
  comment: { section: 'People', label: 'Comments and replies', icon: 'comment' },
  group: { section: 'People', label: 'Groups', icon: 'groups' },
  account: { section: 'People', label: 'Your account', icon: 'verified-user' },
};
