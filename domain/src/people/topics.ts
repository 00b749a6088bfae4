import { topicSchema, type Topic } from '../socket/topics';

/** What goes stale for both members when a follow begins or ends. */
export const FOLLOW_TOPICS: Topic[] = ['people', 'posts', 'comments', 'reels', 'threads'];

/** A block touches nearly everything that either member sees. */
export const BLOCK_TOPICS: Topic[] = topicSchema.options;

/** What goes stale for a member who enters or leaves a group. */
export const MEMBERSHIP_TOPICS: Topic[] = ['groups', 'posts', 'comments'];
