import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';
import { personSchema } from '../people/schemas';

export const MAX_GROUP_NAME = 60;

export const groupTopicSchema = z.enum(
  ['culture', 'sports', 'community', 'tourism', 'business', 'education', 'other'],
  'Choose a topic.',
);
export type GroupTopic = z.output<typeof groupTopicSchema>;

export const groupPrivacySchema = z.enum(['public', 'private'], 'Choose public or private.');

export const membershipStateSchema = z.enum(['invited', 'requested', 'active']);
export type MembershipState = z.output<typeof membershipStateSchema>;

const standingSchema = z.object({ role: z.enum(['admin', 'member']), state: membershipStateSchema });

export const membershipSchema = standingSchema.extend({
  groupId: idSchema,
  userId: idSchema,
  createdAt: timestampSchema,
});
export type Membership = z.output<typeof membershipSchema>;

export const groupMemberSchema = membershipSchema.extend({ member: memberSummarySchema });
export type GroupMember = z.output<typeof groupMemberSchema>;

export const inviteeSchema = personSchema.extend({ state: membershipStateSchema.nullable() });
export type Invitee = z.output<typeof inviteeSchema>;

export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  topic: groupTopicSchema,
  description: z.string(),
  coverUrl: z.string().nullable(),
  privacy: groupPrivacySchema,
  /** Null once the member who made it is deleted. */
  ownerId: idSchema.nullable(),
  memberCount: z.int(),
  /** Under review. Only its admins see it then. */
  hidden: z.boolean(),
  /** The viewer's own place in the group. */
  membership: standingSchema.extend({ invitedBy: memberSummarySchema.nullable() }).nullable(),
  /** Without an invitation, the viewer has to ask: the group is private, or an admin removed them. */
  needsApproval: z.boolean(),
  /** Requests that wait for the viewer's answer, so 0 for all but admins. */
  requestCount: z.int(),
  createdAt: timestampSchema,
});
export type Group = z.output<typeof groupSchema>;
