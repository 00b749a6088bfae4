export interface PeopleTables {
  /** A follow that waits for approval grants nothing. */
  follows: { follower_id: string; followee_id: string; approved: boolean; created_at: Date };
  blocks: { blocker_id: string; blocked_id: string; created_at: Date };
}
