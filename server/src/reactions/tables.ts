export interface ReactionTables {
  /** A like of a post or of a reel. */
  reactions: { post_id: string | null; reel_id: string | null; user_id: string; created_at: Date };
}
