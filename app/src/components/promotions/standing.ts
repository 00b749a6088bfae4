import type { Promotion } from '@social-commerce/domain/promotions/schemas';
import { END_REASON_TEXT } from '@social-commerce/domain/promotions/terms';

import type { NoticeTone } from '@/components/ui/Notice';
import { formatDayAndClock } from '@/lib/dates';

interface Standing {
  tone: NoticeTone;
  title: string;
  message: string;
}

/** Where a promotion stands, in words for its owner. */
export function standingOf({
  status,
  startsAt,
  endsAt,
  endReason,
  reason,
  underReview,
}: Promotion): Standing {
  const end = endsAt ? ` ${formatDayAndClock(endsAt)}` : '';
  switch (status) {
    case 'pending':
      return {
        tone: 'warning',
        title: startsAt ? 'Back in review' : 'Waiting for review',
        message: startsAt
          ? "You changed what its card shows, so a moderator is checking it again. The wait isn't billed and costs you no days."
          : "It starts once a moderator approves it, and we'll tell you when. Nothing is billed until then.",
      };
    case 'active':
      return underReview
        ? {
            tone: 'warning',
            title: 'Under review',
            message:
              "It was reported, and isn't being shown until a moderator has looked. That time isn't billed, though its end date stays.",
          }
        : { tone: 'success', title: 'Running', message: `It runs until${end}.` };
    case 'rejected':
      return { tone: 'danger', title: 'Rejected', message: reason ?? '' };
    case 'ended':
      return {
        tone: endReason === 'moderator' ? 'danger' : 'info',
        title: `Ended${end}`,
        message: [endReason && END_REASON_TEXT[endReason], reason].filter(Boolean).join(' '),
      };
  }
}
