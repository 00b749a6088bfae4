import type { Abilities } from '@social-commerce/domain/age/policy';

import type { IconName } from '@/components/ui/Icon';

export const PROTECTION_AREAS = ['Buying and selling', 'People', 'Ads and alerts'] as const;

type Wording = [title: string, text: string];

interface Protection {
  area: (typeof PROTECTION_AREAS)[number];
  icon: IconName;
  teen: Wording;
  adult: Wording;
}

/** Keyed by ability, so a new limit can't be added without its explanation. */
export const PROTECTIONS: Record<keyof Abilities, Protection> = {
  useDelivery: {
    area: 'Buying and selling',
    icon: 'handshake',
    teen: [
      'Pickup only',
      "You buy and sell in person, so you never have to give your address or see anyone else's.",
    ],
    adult: [
      'Delivery and shipping',
      'You can offer and choose both. The seller sees the address that you give.',
    ],
  },
  pinOwnLocation: {
    area: 'Buying and selling',
    icon: 'place',
    teen: [
      'Public meeting places',
      'You place a pickup pin by hand, somewhere busy. Never use your home or school.',
    ],
    adult: [
      'Pins from your location',
      'Buyers see a pin to about 100 m, and exactly once you accept their order.',
    ],
  },
  meetUnadvised: {
    area: 'Buying and selling',
    icon: 'family-restroom',
    teen: [
      'Tell a trusted adult',
      "An accepted order has a button that shares where you're going, why and who with.",
    ],
    adult: ['No meeting advice', 'Orders no longer show it. A public place by day is still the best choice.'],
  },
  createAuctions: {
    area: 'Buying and selling',
    icon: 'gavel',
    teen: [
      'Bid now, run auctions at 18',
      'You can bid, sell, trade and give things away. A bid is a promise to buy.',
    ],
    adult: ['Your own auctions', 'You can run auctions and yard sales.'],
  },
  seeAdultGoods: {
    area: 'Buying and selling',
    icon: 'no-drinks',
    teen: [
      'No adult goods',
      "Alcohol and blades are hidden from you, even behind a link. You can't sell them.",
    ],
    adult: ['Adult goods', 'You can see, buy and sell alcohol and blades.'],
  },
  hearFromStrangers: {
    area: 'People',
    icon: 'forum',
    teen: [
      "Strangers can't message you",
      'You hear from people you follow or write to, and about open orders that you placed or accepted. Group invitations come only from people you follow.',
    ],
    adult: [
      'Anyone can message you',
      "Messages and invitations arrive unless you block the sender. Those held back before won't arrive.",
    ],
  },
  reachStrangers: {
    area: 'People',
    icon: 'how-to-reg',
    teen: [
      'You approve your followers',
      'Only they see your reels, and your posts start as followers-only. Only they and your groups can comment. You are never suggested to others.',
    ],
    adult: [
      'Followers are up to you',
      'New posts start as public. With "Approve followers" off, anyone can follow you, comment and watch your reels, old ones too.',
    ],
  },
  exchangeContactDetails: {
    area: 'People',
    icon: 'phonelink-lock',
    teen: [
      'Phone numbers and links',
      'They are hidden in order notes. Before you send or post a number or an address, we ask you to think again.',
    ],
    adult: [
      'Notes in full',
      'Order notes show phone numbers and links, and you can send yours without a check.',
    ],
  },
  seeAllPromotions: {
    area: 'Ads and alerts',
    icon: 'verified',
    teen: [
      'Checked ads',
      'You see only ads that a moderator marked as fit for teens. None is picked by tracking you.',
    ],
    adult: ['All ads', 'You can be shown any ad that a moderator approved, and can hide each one.'],
  },
  promoteSelf: {
    area: 'Ads and alerts',
    icon: 'campaign',
    teen: [
      'Promote things, not yourself',
      'You can promote a listing, if a parent or guardian agrees to the bill.',
    ],
    adult: ['More to promote', 'You can also promote posts, reels and your store.'],
  },
  getNightNotifications: {
    area: 'Ads and alerts',
    icon: 'bedtime',
    teen: ['Quiet nights', 'No notifications from 10 PM to 7 AM. They wait for you in the app.'],
    adult: ['Notifications at night', 'They now arrive at any hour. Choose which ones in Settings.'],
  },
};
