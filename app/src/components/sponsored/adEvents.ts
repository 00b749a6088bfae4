import { promotionEndpoints } from '@social-commerce/domain/promotions/endpoints';

import { call } from '@/api/client';

const sent = new Set<string>();

/** A failure is never the reader's concern. It only leaves the event free to be sent again. */
export function recordAdEvent(viewToken: string, type: 'view' | 'tap'): void {
  const event = `${type} ${viewToken}`;
  if (sent.has(event)) return;
  sent.add(event);
  call(promotionEndpoints.recordEvent, { body: { viewToken, type } }).catch(() => sent.delete(event));
}
