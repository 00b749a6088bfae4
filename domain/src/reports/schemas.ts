import { z } from 'zod';

import { clientIdSchema, idSchema, plainText, timestampSchema } from '../api/fields';

export const reportTargetTypeSchema = z.enum(
  ['post', 'comment', 'reel', 'listing', 'store', 'group', 'message', 'user', 'promotion'],
  "This kind of thing can't be reported.",
);
export type ReportTargetType = z.output<typeof reportTargetTypeSchema>;

export const reportTargetSchema = z.object({ targetType: reportTargetTypeSchema, targetId: idSchema });
export type ReportTarget = z.output<typeof reportTargetSchema>;

export const reportReasonSchema = z.enum(
  ['spam', 'abuse', 'scam', 'unsafe', 'under_13', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.output<typeof reportReasonSchema>;

export function reasonsFor(targetType: ReportTargetType): ReportReason[] {
  return reportReasonSchema.options.filter((reason) => reason !== 'under_13' || targetType === 'user');
}

/** A person or a store goes out of sight only by a suspension. */
export function canBeHidden(type: ReportTargetType): type is Exclude<ReportTargetType, 'user' | 'store'> {
  return type !== 'user' && type !== 'store';
}

export const MAX_REPORT_NOTE_LENGTH = 500;

export const newReportSchema = reportTargetSchema
  .extend({
    reason: reportReasonSchema,
    note: plainText(MAX_REPORT_NOTE_LENGTH).nullish(),
    clientId: clientIdSchema,
  })
  .refine(({ targetType, reason }) => reasonsFor(targetType).includes(reason), {
    path: ['reason'],
    error: 'To say that someone may be under 13, report their profile.',
  });
export type NewReport = z.output<typeof newReportSchema>;

export const reportSchema = reportTargetSchema.extend({
  id: idSchema,
  reporterId: idSchema,
  reason: reportReasonSchema,
  note: z.string().nullable(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timestampSchema,
});
export type Report = z.output<typeof reportSchema>;
