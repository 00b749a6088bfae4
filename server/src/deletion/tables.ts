export interface DeletionTables {
  deletions: { user_id: string; requested_at: Date };
}
