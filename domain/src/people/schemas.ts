import { z } from 'zod';

import { memberSummarySchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../api/fields';

const followStateSchema = z.enum(['none', 'requested', 'following']);
export type FollowState = z.output<typeof followStateSchema>;

/** A member in a list, with the viewer's own follow of them. */
export const personSchema = memberSummarySchema.extend({ follow: followStateSchema });
export type Person = z.output<typeof personSchema>;

export const profileSchema = personSchema.extend({
  bio: z.string(),
  /** This member's follow of the viewer. */
  followsViewer: followStateSchema,
  followerCount: z.int(),
  followingCount: z.int(),
  /** False where the member approves followers and hasn't approved the viewer. */
  followListsOpen: z.boolean(),
  storeId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.output<typeof profileSchema>;
