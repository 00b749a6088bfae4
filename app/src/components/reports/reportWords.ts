import type { ReportReason, ReportTargetType } from '@social-commerce/domain/reports/schemas';

export const TARGET_NOUNS: Record<ReportTargetType, string> = {
  post: 'post',
  comment: 'comment',
  reel: 'reel',
  listing: 'listing',
  store: 'store',
  group: 'group',
  message: 'message',
  user: 'person',
  promotion: 'ad',
};

export const REASON_WORDS: Record<ReportReason, { title: string; description?: string }> = {
  spam: { title: 'Spam', description: 'Unwanted, repeated or misleading' },
  abuse: { title: 'Abuse', description: 'Bullying, threats or hate' },
  scam: { title: 'Scam', description: 'Fake goods, or a trick to get money' },
  unsafe: { title: 'Unsafe', description: 'Banned goods, or someone could get hurt' },
  under_13: { title: 'May be under 13', description: 'Too young to have an account' },
  other: { title: 'Something else' },
};
