import type { Generated } from 'kysely';

export interface StoreTables {
  stores: {
    id: string;
    owner_id: string;
    name: string;
    logo_url: string | null;
    description: Generated<string>;
    currency: string;
    created_at: Date;
  };
}
