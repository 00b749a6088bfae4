import type { SharedItem } from '@social-commerce/domain/chat/schemas';
import type { Generated } from 'kysely';

export interface ChatTables {
  /** A thread goes, with all its messages, when either member is purged. */
  threads: {
    id: string;
    order_id: string | null;
    /** An order's buyer and seller. In a direct thread the lower id is first, so a pair has only one. */
    first_member_id: string;
    second_member_id: string;
    /** Withheld messages count too, so no member is shown this. */
    last_sent_at: Date | null;
    created_at: Date;
  };
  /** A thread as one of its two members has it. */
  thread_sides: {
    thread_id: string;
    user_id: string;
    peer_id: string;
    /** Its place in the member's inbox. Null keeps it out: they haven't opened it and nothing has reached them. */
    active_at: Date | null;
    read_up_to: Generated<Date>;
    has_written: Generated<boolean>;
  };
  messages: {
    id: string;
    thread_id: string;
    sender_id: string;
    client_id: string | null;
    text: string | null;
    image_url: string | null;
    shared_type: SharedItem['type'] | null;
    shared_id: string | null;
    /** Kept from a teen for good. Its sender is never told. */
    withheld: boolean;
    hidden: Generated<boolean>;
    created_at: Date;
  };
}
