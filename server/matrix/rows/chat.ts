import { at, MEMBERS, members, NOBODY_SEES, OK, OWNER_SEES, row, UNBLOCKED } from '../row';
import type { World } from '../world';

const HELLO = { text: 'Hello', clientId: 'first' };

const THREADS = [
  ["the owner's thread", OWNER_SEES, (w: World) => w.thread],
  ["an order's thread", OWNER_SEES, (w: World) => ({ id: w.disputedOrder.threadId })],
  ['a thread across a block', NOBODY_SEES, (w: World) => w.blockedThread],
  [
    "a stranger's thread with a teen",
    members(404, { stranger: OK, teen: OK }),
    (w: World) => w.strangersThread,
  ],
  ["a teen's thread with shared adult goods", members(404, { teen: OK }), (w: World) => w.teensThread],
] as const;

export const CHAT_ROWS = [
  row('POST /threads', 'with the owner', { ...UNBLOCKED, owner: 422 }, (w) => ({
    body: { userId: w.owner.id },
  })),
  row('POST /threads', 'with a teen', MEMBERS, (w) => ({ body: { userId: w.youth.id } })),
  row('POST /threads', 'with a suspended member', NOBODY_SEES, (w) => ({ body: { userId: w.suspended.id } })),
  row('GET /threads', 'their own', MEMBERS),
  row('GET /me/unread-messages', 'their own', MEMBERS),
  ...THREADS.flatMap(([about, verdicts, thread]) => [
    row('GET /threads/:id', about, verdicts, (w) => at(thread(w))),
    row('GET /threads/:id/messages', about, verdicts, (w) => at(thread(w))),
    row('POST /threads/:id/messages', about, verdicts, (w) => at(thread(w), HELLO)),
    row('FRAME message.send', about, verdicts, (w) => ({ body: { ...HELLO, threadId: thread(w).id } })),
  ]),
  row('POST /threads/:id/messages', 'a teen sharing a listing', members(404, { teen: OK }), (w) =>
    at(w.teensThread, { shared: { type: 'listing', id: w.sale.id } }),
  ),
  row('POST /threads/:id/messages', 'a teen sharing adult goods', NOBODY_SEES, (w) =>
    at(w.teensThread, { shared: { type: 'listing', id: w.adultSale.id } }),
  ),
  row('POST /threads/:id/read', "the owner's thread", OWNER_SEES, (w) =>
    at(w.thread, { messageId: w.message.id }),
  ),
];
