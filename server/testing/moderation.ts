import { moderationEndpoints } from '@social-commerce/domain/moderation/endpoints';
import type { CaseDecision } from '@social-commerce/domain/moderation/schemas';
import { reportEndpoints } from '@social-commerce/domain/reports/endpoints';
import type { ReportTarget, ReportTargetType } from '@social-commerce/domain/reports/schemas';

import type { Member } from './member';

export function target(targetType: ReportTargetType, { id }: { id: string }): ReportTarget {
  return { targetType, targetId: id };
}

export function report(reporter: Member, reported: ReportTarget, changes: object = {}) {
  return reporter.attempt(reportEndpoints.create, { body: { ...reported, reason: 'spam', ...changes } });
}

export function decide(moderator: Member, params: ReportTarget, decision: CaseDecision) {
  return moderator.attempt(moderationEndpoints.decide, {
    params,
    body: { decision, reason: 'Looked into it' },
  });
}

export async function lastActions(moderator: Member, limit: number) {
  const { items } = await moderator.call(moderationEndpoints.log, { query: { limit } });
  return items.map((entry) => entry.action).reverse();
}
