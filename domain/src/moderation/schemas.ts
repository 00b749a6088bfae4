import { z } from 'zod';

import { memberSummarySchema, meSchema } from '../accounts/schemas';
import { idSchema, requiredText, timestampSchema } from '../api/fields';
import {
  reportReasonSchema,
  reportSchema,
  reportTargetSchema,
  reportTargetTypeSchema,
} from '../reports/schemas';

export const MAX_DECISION_REASON_LENGTH = 300;
export const reasonedSchema = z.object({
  reason: requiredText(MAX_DECISION_REASON_LENGTH, 'Give the reason for your decision.'),
});

/** Anything that a member made, in one shape. */
const contentSchema = z.object({
  title: z.string(),
  text: z.string(),
  imageUrls: z.array(z.string()),
  videoUrl: z.string().nullable(),
  hidden: z.boolean(),
});
export type Content = z.output<typeof contentSchema>;

/** All the reports on one target. */
export const caseSummarySchema = reportTargetSchema.extend({
  /** The member whom it is about. Null for a group whose founder is gone. */
  subject: memberSummarySchema.nullable(),
  /** Null once it has been deleted. */
  content: contentSchema.nullable(),
  status: reportSchema.shape.status,
  /** These two cover the open reports, or all of them once none is open. */
  reportCount: z.int(),
  reasons: z.array(reportReasonSchema),
  /** An open report is by or about a teen, or about someone who may be under 13. */
  urgent: z.boolean(),
  /** The first open report, or else the last decision. */
  since: timestampSchema,
});
export type CaseSummary = z.output<typeof caseSummarySchema>;

export const caseDecisionSchema = z.enum(['hide', 'restore', 'dismiss'], 'Choose hide, restore or dismiss.');
export type CaseDecision = z.output<typeof caseDecisionSchema>;

const surroundingSchema = z.object({
  id: idSchema,
  /** What it is to the target, such as "Post" above a comment. */
  label: z.string(),
  author: memberSummarySchema.nullable(),
  text: z.string(),
  imageUrls: z.array(z.string()),
});
export type Surrounding = z.output<typeof surroundingSchema>;

export const caseSchema = caseSummarySchema.extend({
  /** What came before it or holds it, oldest first. */
  context: z.array(surroundingSchema),
  /** Its words at the earliest report, if they have since been changed or deleted. */
  reportedText: z.string().nullable(),
  /** The open ones first, and at most 50. */
  reports: z.array(
    reportSchema
      .pick({ id: true, reason: true, note: true, status: true, createdAt: true })
      .extend({ reporter: memberSummarySchema.nullable() }),
  ),
  decisions: z.array(caseDecisionSchema),
});
export type Case = z.output<typeof caseSchema>;

export function wasUpheld({ reports }: Case): boolean {
  return reports.some((report) => report.status === 'actioned');
}

export const accountSummarySchema = memberSummarySchema.extend({ status: meSchema.shape.status });
export type AccountSummary = z.output<typeof accountSummarySchema>;

export const accountFileSchema = accountSummarySchema.extend({
  birthDate: z.iso.date(),
  isTeen: z.boolean(),
  isModerator: z.boolean(),
  openReports: z.int(),
  upheldReports: z.int(),
  suspensionReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AccountFile = z.output<typeof accountFileSchema>;

export const flaggedListingSchema = z.object({
  id: idSchema,
  seller: memberSummarySchema,
  content: contentSchema,
  /** The words that raised the flag. */
  terms: z.array(z.string()),
  /** Stands for its present wording. */
  revision: z.string(),
});
export type FlaggedListing = z.output<typeof flaggedListingSchema>;

export const flagDecisionSchema = z.enum(['clear', 'keep', 'remove'], 'Choose clear, keep or remove.');
export type FlagDecision = z.output<typeof flagDecisionSchema>;

export const logEntrySchema = z.object({
  id: idSchema,
  moderator: memberSummarySchema.nullable(),
  action: z.enum([
    ...caseDecisionSchema.options,
    'suspend',
    'reinstate',
    'correct_birth_date',
    'clear_flag',
    'keep_flag',
    'remove_listing',
    'cancel_order',
    'complete_order',
    'clear_no_show',
    'answer_request',
    'approve_promotion',
    'reject_promotion',
    'purge',
  ]),
  targetType: z.enum([...reportTargetTypeSchema.options, 'order']),
  targetId: idSchema,
  subject: memberSummarySchema.nullable(),
  /** Erased when the moderator or the subject is purged. */
  reason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type LogEntry = z.output<typeof logEntrySchema>;
