export interface ChatTables {
  threads: { id: string; order_id: string | null; created_at: Date };
}
