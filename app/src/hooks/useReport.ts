import type { ReportTarget } from '@social-commerce/domain/reports/schemas';

import { createSignal } from '@/api/signal';

export const reportRequests = createSignal<ReportTarget>();

/** Opens the report sheet. There is only one, so it outlives a list row that scrolls away. */
export function useReport(): (target: ReportTarget) => void {
  return reportRequests.emit;
}
