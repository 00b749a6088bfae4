import { PURGE_AFTER_DAYS, PURGE_BY_DAY } from '@social-commerce/domain/deletion/terms';

import type { IconName } from '@/components/ui/Icon';
import type { InfoPage } from '@/navigation/types';

interface Page {
  name: InfoPage;
  title: string;
  icon: IconName;
  parts: [heading: string, ...paragraphs: string[]][];
}

/** These describe what the code does, so a change to the rules must change them too. */
export const INFO_PAGES: Page[] = [
  {
    name: 'terms',
    title: 'Terms',
    icon: 'description',
    parts: [
      [
        'Who can join',
        'You must be at least 13 and give your real date of birth. Under 18, your account has extra protections and some limits. Ask a parent or guardian before you trade.',
      ],
      [
        'Deals are between members',
        "No money moves in the app. Buyer and seller settle by cash or transfer at handover, so the app can't refund you. Check the goods before you pay.",
        'A buyer can cancel until the seller accepts. After that the seller can, with a reason. No-shows and cancelled auction wins go on your record.',
      ],
      [
        'A bid is a promise',
        'The highest bid wins, and there is no reserve price. A bid in the last 2 minutes adds 2 minutes. Only an obvious typing slip can be withdrawn, within 5 minutes.',
        "After the first bid a seller can't change the terms, or cancel in the last 12 hours.",
      ],
      [
        'What you post',
        'Post only what you have the right to share. No spam, abuse, scams or banned goods, and nothing that puts anyone in danger.',
        'Three reports hide an item until a moderator has looked. Moderators can hide content and suspend accounts. If you are suspended, you can still download your data and delete your account.',
      ],
      [
        'Promotions',
        'A moderator checks each one before it runs. You see the price first, and the operator bills you outside the app.',
      ],
    ],
  },
  {
    name: 'privacy',
    title: 'Privacy',
    icon: 'privacy-tip',
    parts: [
      [
        'What is stored',
        'Your name, handle, e-mail address, date of birth and a scrambled form of your password. Also what you do here: posts, messages, likes, follows, groups, listings, bids, orders, reviews, saved searches, reports, and the ads that you see, tap or hide.',
      ],
      [
        'Who sees it',
        'Members see your profile, your store and what you share with them. They never see your e-mail address or date of birth. Only the seller learns who bid, and only you see your maximum.',
        'Moderators see your date of birth, orders that need their help, and whatever is reported, with what came just before it.',
        "Data is encrypted on its way to the server. Messages aren't end-to-end encrypted, so whoever runs the server could read them.",
      ],
      [
        'Location',
        'The app reads your location only when you ask it to, for a pin or a nearby search. A search uses it to about 100 m, and it is kept only if you save that search.',
        "Others see a listing's pin to about 100 m, and exactly once you accept their order. A delivery address goes only to the seller. Photos and videos lose their location when uploaded.",
      ],
      [
        'Ads and other companies',
        'Ads come from other members. There is no ad network, and advertisers get counts, never names.',
        'If the operator has turned them on, Mapbox supplies the maps and Sentry gets crash reports. Both see your internet address, and Mapbox sees which area you look at. Personal details are stripped from crash reports and server logs.',
      ],
      [
        'Your choices',
        `In Settings you can download your data or delete your account. It is hidden at once and erased within ${PURGE_AFTER_DAYS} days, or ${PURGE_BY_DAY} if a report about you is open. People you traded with keep each order's date and amount, without your name. Copies stay in the operator's backups until those are deleted.`,
      ],
    ],
  },
  {
    name: 'banned-goods',
    title: 'Banned goods',
    icon: 'block',
    parts: [
      [
        'Banned for everyone',
        "Firearms and ammunition, drugs, tobacco and vapes. You can't sell, trade, auction or give them away.",
      ],
      [
        'Adults only',
        "Alcohol and blades, each in its own category. Members under 18 can't see, buy or sell them.",
      ],
      [
        'How listings are checked',
        "The app reads a listing's words. If they name banned goods, or adult goods in another category, the listing is hidden from under-18s and sent to a moderator, who can clear or remove it.",
        "The check can't see photos, and misses some words. If you find something that shouldn't be here, report it.",
      ],
    ],
  },
  {
    name: 'safety',
    title: 'Safety',
    icon: 'health-and-safety',
    parts: [
      [
        'In danger now?',
        "Call the police: 211 in Barbados. Reports in the app aren't an emergency service. If you are under 18, tell an adult you trust too.",
      ],
      [
        'Report or block',
        "Choose Report in the More menu of a post, listing or profile. The person isn't told who reported them. Reports by or about someone under 18 go to the top of the queue.",
        'Block someone from their profile or your chat. Then neither of you can see or contact the other.',
      ],
      [
        'Meeting someone',
        "Meet by day in a busy public place, and tell someone where you're going. Look at the goods before you pay, and never share a password or a code.",
      ],
      [
        'A wrong age',
        'If someone may be under 13, report their profile. Only a moderator can correct a date of birth, so write to the safety contact if yours is wrong.',
      ],
    ],
  },
];
