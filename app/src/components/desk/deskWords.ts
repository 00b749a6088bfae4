import {
  wasUpheld,
  type AccountSummary,
  type Case,
  type CaseDecision,
  type CaseSummary,
  type FlagDecision,
  type LogEntry,
} from '@social-commerce/domain/moderation/schemas';
import type { ReportTargetType } from '@social-commerce/domain/reports/schemas';

import { TARGET_NOUNS } from '@/components/reports/reportWords';
import type { TagTone } from '@/components/ui/Tag';

import type { DecisionWords } from './DecisionButton';

export function caseTitle({ targetType, subject }: CaseSummary): string {
  const name = subject?.displayName ?? 'a deleted member';
  if (targetType === 'user') return `Profile of ${name}`;
  const noun = TARGET_NOUNS[targetType];
  return `${noun.charAt(0).toUpperCase()}${noun.slice(1)} by ${name}`;
}

const ALSO_ON_HIDING: Partial<Record<ReportTargetType, string>> = {
  listing: ' A live auction or promotion ends for good, and any bidders are told.',
  post: ' Any promotion of it ends for good.',
  reel: ' Any promotion of it ends for good.',
  promotion: ' The promotion and its bill end for good.',
};

export function caseDecisionWords(decision: CaseDecision, reported: Case): DecisionWords {
  const { targetType, content } = reported;
  const noun = TARGET_NOUNS[targetType];
  const words: Record<CaseDecision, DecisionWords> = {
    hide: {
      label: `Hide ${noun}`,
      consequence: `Only its author will see it, and they get your reason.${ALSO_ON_HIDING[targetType] ?? ''}`,
      done: 'Hidden',
      usualReasons: ['It is spam', 'It is abusive', 'It is a scam', 'It is unsafe'],
      destructive: true,
    },
    restore: {
      label: `Restore ${noun}`,
      consequence:
        'It shows again, and its reports count as dismissed. A cancelled auction or ad stays ended.',
      done: 'Restored',
      usualReasons: ['It was hidden by mistake'],
    },
    dismiss: {
      label: 'Dismiss',
      consequence:
        content?.hidden && !wasUpheld(reported)
          ? "It shows again, and the same people can't hide it a second time."
          : 'The reports are closed, and nothing else changes.',
      done: 'Dismissed',
      usualReasons: ['No rule was broken', 'Already dealt with'],
    },
  };
  return words[decision];
}

export const FLAG_DECISIONS: Record<FlagDecision, DecisionWords> = {
  clear: {
    label: 'Clear flag',
    consequence:
      'The words are harmless here, so they no longer keep it from teens. The seller gets your reason.',
    done: 'Flag cleared',
    usualReasons: ['These are not adult goods'],
  },
  keep: {
    label: 'Adults only',
    consequence: 'It stays hidden from teens, and returns here if it is edited. The seller gets your reason.',
    done: 'Kept for adults',
    usualReasons: ['It is alcohol', 'It is a blade'],
  },
  remove: {
    label: 'Remove listing',
    consequence:
      "For banned goods. Its bids and open orders are cancelled, and this can't be undone. The seller gets your reason.",
    done: 'Listing removed',
    usualReasons: ['These goods are banned', 'Only adults can sell this'],
    destructive: true,
  },
};

export const ACCOUNT_TAGS: Record<AccountSummary['status'], { label: string; tone: TagTone }> = {
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'danger' },
  deleting: { label: 'Being deleted', tone: 'neutral' },
};

export function actionTitle({ action, targetType }: LogEntry): string {
  const noun = targetType === 'order' ? 'order' : TARGET_NOUNS[targetType];
  const thing = `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;
  const titles: Record<LogEntry['action'], string> = {
    hide: `Hid ${thing}`,
    restore: `Restored ${thing}`,
    dismiss: `Dismissed reports on ${thing}`,
    suspend: 'Suspended an account',
    reinstate: 'Reinstated an account',
    correct_birth_date: 'Corrected a birth date',
    clear_flag: "Cleared a listing's flag",
    keep_flag: 'Kept a listing for adults',
    remove_listing: 'Removed a listing',
    cancel_order: 'Cancelled an order',
    complete_order: 'Completed an order',
    clear_no_show: 'Cleared a no-show',
    answer_request: 'Answered a request about an order',
    approve_promotion: 'Approved a promotion',
    reject_promotion: 'Rejected a promotion',
    purge: 'Purged an account',
  };
  return titles[action];
}
