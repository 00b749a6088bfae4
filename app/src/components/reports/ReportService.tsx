import type { ReportTarget } from '@social-commerce/domain/reports/schemas';
import { useEffect, useState, type ReactElement } from 'react';

import { reportRequests } from '@/hooks/useReport';

import { ReportSheet } from './ReportSheet';

export function ReportService(): ReactElement | null {
  const [request, setRequest] = useState<{ target: ReportTarget; open: boolean }>();
  useEffect(() => reportRequests.listen((target) => setRequest({ target, open: true })), []);
  if (!request) return null;

  // It stays mounted while closed, so a stray tap outside the sheet loses no typed note.
  const { target, open } = request;
  return (
    <ReportSheet
      key={target.targetId}
      target={target}
      open={open}
      onClose={() => setRequest({ target, open: false })}
      onSent={() => setRequest(undefined)}
    />
  );
}
