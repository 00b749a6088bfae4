import type { LogEntry } from '@social-commerce/domain/moderation/schemas';
import type { Report } from '@social-commerce/domain/reports/schemas';
import type { Generated } from 'kysely';

export interface ModerationTables {
  reports: {
    id: string;
    reporter_id: string | null;
    /** The member whom it is about. */
    subject_id: string | null;
    target_type: Report['targetType'];
    target_id: string;
    reason: Report['reason'];
    note: string | null;
    /** The target's words at the time, so that editing or deleting it hides nothing from a moderator. */
    reported_text: string | null;
    status: Generated<Report['status']>;
    created_at: Date;
    settled_at: Date | null;
  };
  moderation_log: {
    id: string;
    moderator_id: string | null;
    subject_id: string | null;
    action: LogEntry['action'];
    target_type: LogEntry['targetType'];
    target_id: string;
    reason: string | null;
    created_at: Date;
  };
  /** Flags that a moderator agreed with. A listing returns to the queue when its wording changes. */
  kept_flags: { listing_id: string; revision: string };
}
