import { sql } from 'kysely';

import { memberVisible, type Condition } from './members';

interface Reader {
  id: string;
}

/** The reader's own row of `thread_sides`. A block or a suspension closes the thread to both members. */
export function sideVisible(reader: Reader): Condition {
  return sql`(thread_sides.user_id = ${reader.id} and ${memberVisible(reader, 'thread_sides.peer_id')})`;
}

/** For messages of a thread that `sideVisible` has already admitted. */
export function shownInThread(reader: Reader): Condition {
  return sql`(messages.sender_id = ${reader.id} or not (messages.withheld or messages.hidden))`;
}

/** For a message asked for by its id. */
export function messageVisible(reader: Reader): Condition {
  return sql`(${shownInThread(reader)} and exists (
    select from thread_sides where thread_sides.thread_id = messages.thread_id and ${sideVisible(reader)}
  ))`;
}
