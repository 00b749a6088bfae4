import type { ReportTarget } from '@social-commerce/domain/reports/schemas';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useReport } from '@/hooks/useReport';

import { TARGET_NOUNS } from './reportWords';

export function ReportButton({ label, ...target }: ReportTarget & { label?: string }): ReactElement {
  const report = useReport();
  return (
    <IconButton
      icon="outlined-flag"
      label={label ?? `Report ${TARGET_NOUNS[target.targetType]}`}
      onPress={() => report(target)}
    />
  );
}
